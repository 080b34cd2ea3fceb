import { LIMITS, type TaskDraft } from '@baton/domain';
import { type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { DraftChips } from './DraftChips';
import { isComplete } from './useCapture';

/** Leaves room for the buttons and the keyboard on a small phone. */
const LARGEST_SHARE_OF_SCREEN = 0.36;

interface Props {
  draft: TaskDraft;
  isBlocked: boolean;
  linesLeft: number;
  onEdit: (changes: Partial<TaskDraft>) => void;
  onCreate: () => void;
  onDiscard: () => void;
}

export function DraftEditor({
  draft,
  isBlocked,
  linesLeft,
  onEdit,
  onCreate,
  onDiscard,
}: Props): ReactNode {
  const t = useT();
  const maxHeight = useWindowDimensions().height * LARGEST_SHARE_OF_SCREEN;
  return (
    <View style={styles.stack}>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={styles.stack}
        keyboardShouldPersistTaps="handled"
      >
        <TextField
          label={t('taskFields.title')}
          hideLabel
          ground="fill"
          multiline
          submitBehavior="blurAndSubmit"
          maxLength={LIMITS.title}
          value={draft.title}
          error={draft.title.trim() ? null : t('capture.titleMissing')}
          onChangeText={(title) => onEdit({ title: title.replaceAll('\n', ' ') })}
        />
        <DraftChips draft={draft} onEdit={onEdit} />
        {draft.assigneeId === null && (
          <Text role="status" variant="detail" color="warning">
            {t('capture.chooseHint')}
          </Text>
        )}
      </ScrollView>
      {linesLeft > 0 && (
        <Text variant="detail" color="textMuted">
          {t('capture.linesLeft', { lines: linesLeft })}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common.discard')}
          variant="secondary"
          compact
          onPress={onDiscard}
          style={styles.button}
        />
        <Button
          label={t('capture.create')}
          compact
          disabled={isBlocked || !isComplete(draft)}
          onPress={onCreate}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
