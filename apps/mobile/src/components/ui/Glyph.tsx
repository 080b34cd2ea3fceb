import { type Icon } from '@tabler/icons-react-native';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, sizes, useTheme } from '@/theme';

interface Props {
  icon: Icon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon in a theme colour. */
export function Glyph({ icon: Drawing, color = 'text', size = sizes.icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}
