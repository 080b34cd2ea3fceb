import { type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useT } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { Text } from './Text';

export function Loading({ label }: { label?: string }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={label ?? t('common.loading')} color={colors.textMuted} />
      {label ? (
        <Text variant="detail" color="textMuted" centered>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
