import { type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useT } from '@/i18n';
import { useTheme } from '@/theme';

/** A relay baton with its grip band. */
export function Mark({ size = 56 }: { size?: number }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.accent} />
        <Path d="M20 44 44 20" stroke={colors.onAccent} strokeWidth={11} strokeLinecap="round" />
        <Path d="m21 31 12 12" stroke={colors.accent} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
