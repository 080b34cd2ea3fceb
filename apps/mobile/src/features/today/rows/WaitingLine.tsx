import {
  awaitedUserId,
  DAY_MS,
  HOUR_MS,
  isWorthChasing,
  MINUTE_MS,
  standingOf,
  type TodayEntry,
} from '@baton/domain';
import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/layout';
import { Chip, IconButton } from '@/components/ui';
import { selectRiskOf, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';
import { spacing } from '@/theme';

import { usePaintedSelector } from '../PaintedState';
import { type RowAction } from '../rowActions';
import { selectViewer } from '../selectors';
import { type Fact, FactLine } from './FactLine';
import { ROW_INDENT } from './metrics';
import { useShortName } from './useShortName';

/** With less room than this for the words, the button goes under them. */
const NARROWEST_FACTS = 160;

interface Props {
  entry: TodayEntry;
  isUnsent: boolean;
  mayRemind: boolean;
  onAct: (action: RowAction) => void;
}

/** Where awaited work stands and for how long, beside Remind; or the answer, beside Continue. */
export function WaitingLine({ entry, isUnsent, mayRemind, onAct }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const nameOf = useShortName();
  const isCramped = useIsCramped();
  const viewer = useAppSelector(selectViewer);
  const { task, request } = entry;
  const isAtRisk = usePaintedSelector((state) => selectRiskOf(state, task)?.level === 'overloaded');

  if (request?.answer) {
    const answered: Fact = { text: t('today.facts.answered'), color: 'success' };
    return (
      <Line facts={[answered, t('today.facts.quote', { text: request.answer })]}>
        <Chip label={t('task.input.continue')} onPress={() => onAct('continue')} />
      </Line>
    );
  }

  const waitedFor = (elapsed: number): Fact => {
    if (elapsed >= DAY_MS)
      return t('today.facts.waitedDays', { count: Math.floor(elapsed / DAY_MS) });
    const rounded = elapsed >= HOUR_MS ? elapsed - (elapsed % HOUR_MS) : elapsed;
    return t('today.facts.waited', { duration: format.duration(Math.max(1, rounded / MINUTE_MS)) });
  };
  const remind = { label: t('today.actions.remind'), onPress: () => onAct('remind') };
  const { standing, since } = standingOf(entry);
  const stands =
    standing === 'asked'
      ? t('taskFields.asked', { name: nameOf(awaitedUserId(entry)) })
      : t(`today.facts.${standing}`);
  return (
    <Line
      facts={[
        isUnsent ? t('common.notSentYet') : stands,
        waitedFor(viewer.now - Date.parse(since)),
        task.remindedAt &&
          t('today.facts.reminded', { when: format.ago(task.remindedAt, viewer.now) }),
      ]}
    >
      {mayRemind &&
        isWorthChasing(entry, viewer, isAtRisk) &&
        (isCramped ? <IconButton icon={IconBellRinging} {...remind} /> : <Chip {...remind} />)}
    </Line>
  );
}

function Line({ facts, children }: { facts: Fact[]; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.facts}>
        <FactLine facts={facts} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches up into the padding under the title, so that the lines read as one row.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.md,
    paddingLeft: ROW_INDENT,
    paddingRight: spacing.md,
    pointerEvents: 'box-none',
  },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST_FACTS,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
