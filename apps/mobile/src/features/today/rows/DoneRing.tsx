import IconCheck from '@tabler/icons-react-native/IconCheck';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, Tappable } from '@/components/ui';
import { useT } from '@/i18n';
import { radii, sizes, useTheme } from '@/theme';

import { LEADING_SIZE } from './metrics';

interface Props {
  title: string;
  isDone: boolean;
  onPress: () => void;
}

export function DoneRing({ title, isDone, onPress }: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={t(isDone ? 'today.actions.reopenTask' : 'today.actions.completeTask', { title })}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.ring,
          { borderColor: colors.outline },
          isDone && { backgroundColor: colors.outline },
        ]}
      >
        {isDone && <Glyph icon={IconCheck} color="card" size={sizes.iconSmall} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: LEADING_SIZE,
    height: LEADING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
