import { createSelector } from '@reduxjs/toolkit';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import {
  type AppState,
  selectMe,
  selectMyTasks,
  selectUser,
  useAppSelector,
  usePreference,
} from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { useRecoveryCode } from './useRecoveryCode';

const selectHasWorked = createSelector(
  [selectMyTasks, (state: AppState) => selectMe(state).userId],
  (tasks, userId) =>
    tasks.some(({ creatorId, updatedBy }) => creatorId === userId || updatedBy === userId),
);

/** Asks once to save a recovery code, when the person has work that a lost phone would cut off. */
export function RecoveryPrompt(): ReactNode {
  const t = useT();
  const recovery = useRecoveryCode();
  const { userId } = useAppSelector(selectMe);
  const [wasDeclined, setWasDeclined] = usePreference(`recoveryDeclined/${userId}`, false);
  const isDue = useAppSelector(
    (state) => !wasDeclined && !selectUser(state)?.hasRecoveryCode && selectHasWorked(state),
  );
  if (recovery.code) return <RecoveryCodeSheet code={recovery.code} onClose={recovery.hide} />;
  if (!isDue) return null;
  return (
    <Card testID="recovery-prompt" style={styles.card}>
      <Text variant="detail" color="textMuted">
        {t('settings.recoveryPrompt')}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('settings.makeRecoveryCode')}
          variant="secondary"
          compact
          busy={recovery.isBusy}
          onPress={recovery.make}
        />
        <Button
          label={t('settings.declineRecovery')}
          variant="plain"
          compact
          onPress={() => setWasDeclined(true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
