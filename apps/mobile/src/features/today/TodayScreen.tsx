import { TODAY_GROUPS, type TodayGroup } from '@baton/domain';
import { type FlashListRef } from '@shopify/flash-list';
import IconSun from '@tabler/icons-react-native/IconSun';
import { type ReactNode, useRef, useState } from 'react';

import { Screen } from '@/components/layout';
import { SubscriptionNotice } from '@/components/task';
import { EmptyState } from '@/components/ui';
import { captureRequested, useAppDispatch, useAppSelector, usePreference } from '@/data';
import { useT } from '@/i18n';

import { ActionSheets, type OpenSheet } from './ActionSheets';
import { AgendaList } from './AgendaList';
import { CountStrip } from './CountStrip';
import { DaySummary } from './DaySummary';
import { FIRST_FOLDS, type Fold, type ListItem, listItemsOf, type SectionName } from './listItems';
import { MoveOverdueSheet } from './MoveOverdueSheet';
import { selectGroups, selectOverdue, selectSections } from './selectors';
import { TodayHeader } from './TodayHeader';
import { useAct } from './useAct';
import { useSectionInView } from './useSectionInView';

export function TodayScreen({ footer }: { footer?: ReactNode }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const groups = useAppSelector(selectGroups);
  const sections = useAppSelector(selectSections);
  const hasOverdue = useAppSelector((state) => selectOverdue(state).length > 0);
  const [folds, setFolds] = usePreference('todayFolds', FIRST_FOLDS);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isMovingOverdue, setMovingOverdue] = useState(false);
  const act = useAct(setSheet);
  const items = listItemsOf(sections, folds, hasOverdue);
  const list = useRef<FlashListRef<ListItem>>(null);
  const inView = useSectionInView(list, items);
  const isEmpty = TODAY_GROUPS.every((group) => groups[group].length === 0);

  const fold = (section: SectionName, to: Fold): void => setFolds({ ...folds, [section]: to });
  const show = (group: TodayGroup): void => {
    if (folds[group] === 'closed') fold(group, 'short');
    inView.jumpTo(group);
  };

  return (
    <Screen mode="list" tab>
      <TodayHeader />
      <CountStrip groups={groups} current={isEmpty ? undefined : inView.section} onJump={show} />
      <AgendaList
        ref={list}
        items={items}
        onFold={fold}
        onAct={act}
        onMoveOverdue={() => setMovingOverdue(true)}
        onScroll={inView.onScroll}
        footer={footer}
        header={
          <>
            <SubscriptionNotice />
            <DaySummary />
            {isEmpty && (
              <EmptyState
                icon={IconSun}
                title={t('today.nothingDue')}
                message={t('today.nothingDueHint')}
                action={{ label: t('today.addTask'), onPress: () => dispatch(captureRequested()) }}
              />
            )}
          </>
        }
      />
      {sheet && <ActionSheets sheet={sheet} onAct={act} onClose={() => setSheet(null)} />}
      {isMovingOverdue && <MoveOverdueSheet onClose={() => setMovingOverdue(false)} />}
    </Screen>
  );
}
