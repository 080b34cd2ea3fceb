import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/i18n';
import { floatingShadow, radii, sizes, spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { Glyph } from '../Glyph';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { type Toast } from './contexts';

export function ToastBar({
  message,
  detail,
  tone = 'success',
  action,
  onDismiss,
}: Toast & { onDismiss: () => void }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    // It sits below the header, so that Back and the header's buttons stay in reach.
    <View style={[styles.lane, { top: top + sizes.touch + spacing.sm }]}>
      <View role="alert" testID="toast" style={[styles.toast, { backgroundColor: colors.raised }]}>
        <Glyph icon={tone === 'danger' ? IconAlertCircle : IconCircleCheck} color={tone} />
        <View style={styles.texts}>
          <Text variant="chip">{message}</Text>
          {detail ? (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            compact
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton icon={IconX} label={t('common.close')} onPress={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...floatingShadow,
    width: '100%',
    maxWidth: sizes.column - spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.toast,
  },
  texts: { flex: 1, paddingHorizontal: spacing.md },
});
