import { type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useT } from '@/i18n';
import { spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { type Question } from './contexts';

interface Props extends Question {
  answer: (confirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Props): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <Card testID="confirm" style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, padding: spacing.xl },
});
