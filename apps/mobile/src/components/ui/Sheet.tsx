import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/i18n';
import { KeyboardAvoidingView } from '@/native/keyboard/keyboardViews';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { type Action } from './action';
import { FeedbackOutlet } from './feedback/FeedbackOutlet';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A toast goes above the sheet, or at its foot when it would cover the header. */
const TOAST_ROOM = 72;

export interface SheetProps {
  title: string;
  /** What the sheet acts on. */
  subtitle?: string;
  onClose: () => void;
  /** The round tick in the header. */
  submit?: Action & { disabled?: boolean };
  /** False when the content is a list that scrolls itself; the sheet is then full height. */
  scroll?: boolean;
  /** Pinned under the content, and never covered by a toast. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  submit,
  scroll = true,
  footer,
  children,
}: SheetProps): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Under a banner a screen is told of no top inset, but a sheet covers the banner too.
  const top = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);
  const [hasRoomAbove, setHasRoomAbove] = useState(scroll);
  const [footerHeight, setFooterHeight] = useState(0);
  const foot = { paddingBottom: insets.bottom + spacing.lg };
  const body = [styles.body, !footer && foot];
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { backgroundColor: colors.backdrop, paddingTop: top + spacing.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onLayout={({ nativeEvent }) => setHasRoomAbove(nativeEvent.layout.y >= top + TOAST_ROOM)}
          style={[
            styles.sheet,
            !scroll && styles.tall,
            { backgroundColor: colors.page, borderColor: colors.separator },
          ]}
        >
          <View style={styles.header}>
            <IconButton icon={IconX} label={t('common.close')} variant="card" onPress={onClose} />
            <View style={styles.tall}>
              <Text role="heading" variant="heading" centered numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" color="textMuted" centered numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {submit ? (
              <IconButton icon={IconCheck} variant="accent" {...submit} />
            ) : (
              <View style={styles.spacer} />
            )}
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={body}>
              {children}
            </ScrollView>
          ) : (
            <View style={[body, styles.tall]}>{children}</View>
          )}
          {footer ? (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, foot]}
            >
              {footer}
            </View>
          ) : null}
        </View>
        <View
          style={[
            styles.toasts,
            hasRoomAbove
              ? { top: top + spacing.sm }
              : { bottom: footer ? footerHeight : insets.bottom },
          ]}
        >
          <FeedbackOutlet skipsEarlierToast />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  toasts: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  spacer: { width: sizes.touch },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
