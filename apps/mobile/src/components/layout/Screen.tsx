import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes, spacing, useTheme } from '@/theme';

import { useBottomInset } from './insets';

interface Props {
  title?: string;
  /** True goes back, or to Today when the screen was opened by a link. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** In "list" mode the children scroll themselves, and bring their own gutter and bottom inset. */
  mode?: 'scroll' | 'list';
  wide?: boolean;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  back,
  actions,
  mode = 'scroll',
  wide,
  children,
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomInset(false);
  const column = [styles.column, { maxWidth: wide ? sizes.wideColumn : sizes.column }];
  return (
    <KeyboardAvoidingView
      // On iOS the scroll view makes room for the keyboard itself.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {title || back || actions ? (
        <View style={[column, styles.header]}>
          {back && (
            <IconButton
              icon={IconChevronLeft}
              label={t('common.back')}
              variant="card"
              onPress={back === true ? goBack : back}
            />
          )}
          <Text
            role={title ? 'heading' : undefined}
            variant={back ? 'title' : 'pageTitle'}
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
      ) : null}
      {mode === 'list' ? (
        <View style={[column, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: sizes.touch + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
