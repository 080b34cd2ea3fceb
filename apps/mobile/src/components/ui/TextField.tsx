import { type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useFormat, useT } from '@/i18n';
import { radii, sizes, spacing, typography, useTheme } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The length is shown once this share of the limit is used. */
const COUNTED_FROM = 0.8;

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers and the placeholder. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Unlike `maxLength` it cuts nothing off a pasted text, but says when there is too much. */
  limit?: number;
  /** Use "fill" on a card. */
  ground?: 'card' | 'fill';
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error: givenError,
  limit,
  ground = 'card',
  trailing,
  style,
  ...rest
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const t = useT();
  const format = useFormat();
  const max = limit ?? rest.maxLength ?? Infinity;
  const length = rest.value?.trim().length ?? 0;
  const error = length > max ? t('common.tooLong', { max: format.number(max) }) : givenError;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="section" color="textMuted" style={styles.aside}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors[ground], borderColor: error ? colors.danger : 'transparent' },
          isFocused && { outlineColor: colors[error ? 'danger' : 'text'], ...styles.focused },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          {...rest}
          onFocus={(event) => {
            setIsFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            rest.onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {trailing}
      </View>
      {length >= max * COUNTED_FROM && (
        <Text variant="caption" color="textMuted" tabular style={[styles.aside, styles.count]}>
          {`${format.number(length)} / ${format.number(max)}`}
        </Text>
      )}
      {error ? (
        <Text role="alert" variant="detail" color="danger" style={styles.aside}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="textMuted" style={styles.aside}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  count: { textAlign: 'right' },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.list },
  // The ring goes round the whole box, since a browser's own would leave out the trailing button.
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  input: {
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.row - typography.body.lineHeight) / 2,
    borderRadius: radii.list,
  },
  // A phone's field grows with its text; a browser's has to be told to.
  multiline: { textAlignVertical: 'top', ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
});
