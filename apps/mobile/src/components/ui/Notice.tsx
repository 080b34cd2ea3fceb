import { type Icon } from '@tabler/icons-react-native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconX from '@tabler/icons-react-native/IconX';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '@/i18n';
import { radii, sizes, spacing, type Tone, useTheme } from '@/theme';

import { type Action } from './action';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
  onDismiss?: () => void;
  /** Makes the whole notice a button, so it goes with neither of the above. */
  onPress?: () => void;
  testID?: string;
}

export function Notice({
  message,
  tone,
  icon = IconInfoCircle,
  action,
  onDismiss,
  onPress,
  testID,
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : null);
  const notice = (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[tone ? (`${tone}Soft` as const) : 'fill'] }]}
    >
      <Glyph icon={icon} color={tone} />
      <View style={styles.body}>
        <Text variant="detail" color={tone} style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="plain" compact />}
      </View>
      {onDismiss && <IconButton icon={IconX} label={t('common.close')} onPress={onDismiss} />}
      {onPress && (
        <View style={styles.chevron}>
          <Glyph icon={IconChevronRight} color={tone} />
        </View>
      )}
    </View>
  );
  return onPress ? (
    <Tappable aria-label={message} onPress={onPress}>
      {notice}
    </Tappable>
  ) : (
    notice
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.list,
  },
  // The action drops below the message rather than squeeze it into a narrow column.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  chevron: { paddingRight: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, padding: spacing.sm },
});
