import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text, useConfirm, useCopyToast } from '@/components/ui';
import { useT } from '@/i18n';
import { writeClipboard } from '@/native/share';
import { spacing } from '@/theme';

interface Props {
  caption: string;
  text: string;
  onDiscard: () => void;
}

/** Text that only this device still holds, to copy or to discard. */
export function KeptText({ caption, text, onDiscard }: Props): ReactNode {
  const t = useT();
  const report = useCopyToast();
  const confirm = useConfirm();

  const copy = (): Promise<void> => writeClipboard(text).then(report);

  async function discard(): Promise<void> {
    const question = { title: t('sync.discardTextTitle'), confirmLabel: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) onDiscard();
  }

  return (
    <Card>
      <Text variant="detail" color="textMuted">
        {caption}
      </Text>
      <Text selectable>{text}</Text>
      <View style={styles.actions}>
        <Button compact variant="secondary" label={t('sync.copyText')} onPress={copy} />
        <Button compact variant="danger" label={t('common.discard')} onPress={discard} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
