import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Notice, Text, useConfirm, useToast } from '@/components/ui';
import {
  forgetFormerCompany,
  type FormerCompany,
  selectFormerCompanies,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';
import { writeClipboard } from '@/native/share';
import { spacing } from '@/theme';

import { typedTextOf } from './describeWrite';

function unsentTextOf({ entries, sentence }: FormerCompany): string {
  const unsent = entries.filter(({ storedInRevision }) => storedInRevision === undefined);
  return [...unsent.flatMap(({ write }) => typedTextOf(write)), sentence ?? ''].join('\n').trim();
}

interface Props {
  company: FormerCompany;
  /** Leads to the unsent text, where that is not shown beneath. */
  review?: { label: string; onPress: () => void };
}

/** It can be closed only when no unsent text would go with it. */
export function RemovalNotice({ company, review }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const hasText = unsentTextOf(company) !== '';
  return (
    <Notice
      tone="warning"
      icon={IconUserOff}
      message={
        company.name ? t('sync.removed', { company: company.name }) : t('sync.removedUnnamed')
      }
      action={hasText ? review : undefined}
      onDismiss={hasText ? undefined : () => dispatch(forgetFormerCompany(company))}
    />
  );
}

function UnsentText({ company }: Props): ReactNode {
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const text = unsentTextOf(company);
  if (!text) return null;

  async function copy(): Promise<void> {
    const isCopied = (await writeClipboard(text)) === 'copied';
    toast(
      isCopied
        ? { message: t('settings.copied'), tone: 'success' }
        : { message: t('settings.copyFailed'), tone: 'danger' },
    );
  }

  async function discard(): Promise<void> {
    const question = { title: t('sync.discardTextTitle'), confirmLabel: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) dispatch(forgetFormerCompany(company));
  }

  return (
    <Card>
      <Text variant="detail" color="textMuted">
        {t('sync.leftBehind')}
      </Text>
      <Text selectable>{text}</Text>
      <View style={styles.actions}>
        <Button compact variant="secondary" label={t('sync.copyText')} onPress={copy} />
        <Button compact variant="danger" label={t('common.discard')} onPress={discard} />
      </View>
    </Card>
  );
}

/** Says which companies the person was removed from, and shows what they typed for each. */
export function FormerCompanies(): ReactNode {
  return useAppSelector(selectFormerCompanies).map((company) => (
    <View key={company.id} style={styles.company}>
      <RemovalNotice company={company} />
      <UnsentText company={company} />
    </View>
  ));
}

const styles = StyleSheet.create({
  company: { gap: spacing.sm, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
