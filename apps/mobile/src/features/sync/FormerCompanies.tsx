import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import {
  forgetFormerCompany,
  type FormerCompany,
  selectFormerCompanies,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { typedTextOf } from './describeWrite';
import { KeptText } from './KeptText';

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
  const dispatch = useAppDispatch();
  const text = unsentTextOf(company);
  if (!text) return null;
  return (
    <KeptText
      caption={t('sync.leftBehind')}
      text={text}
      onDiscard={() => dispatch(forgetFormerCompany(company))}
    />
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
});
