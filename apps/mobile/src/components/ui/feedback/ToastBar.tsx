import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '@/i18n';
import { floatingShadow, radii, sizes, spacing, useTheme } from '@/theme';

import { Glyph } from '../Glyph';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { type Toast } from './contexts';

const ICONS = { success: IconCircleCheck, info: IconInfoCircle, danger: IconAlertCircle };

export function ToastBar({
  message,
  detail,
  tone = 'success',
  action,
  onDismiss,
}: Toast & { onDismiss: () => void }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const isFault = tone === 'danger';
  return (
    <View style={styles.lane}>
      <View
        role="alert"
        testID="toast"
        style={[styles.toast, { backgroundColor: isFault ? colors.danger : colors.accent }]}
      >
        <Glyph icon={ICONS[tone]} color="onAccent" />
        <View style={styles.texts}>
          <Text variant="chip" color="onAccent">
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" color="onAccent" numberOfLines={action ? 1 : 4}>
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Tappable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.button}
          >
            <Text variant="chip" color="onAccent" style={styles.action}>
              {action.label}
            </Text>
          </Tappable>
        )}
        <Tappable aria-label={t('common.close')} onPress={onDismiss} style={styles.button}>
          <Glyph icon={IconX} color="onAccent" size={sizes.iconSmall} />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...floatingShadow,
    width: '100%',
    maxWidth: sizes.column - spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.toast,
  },
  texts: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  button: { minWidth: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  action: { textDecorationLine: 'underline' },
});
