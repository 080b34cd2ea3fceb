import { type TodayGroup } from '@baton/domain';
import { type FlashListRef } from '@shopify/flash-list';
import IconSun from '@tabler/icons-react-native/IconSun';
import { type ReactNode, useRef, useState } from 'react';

import { Screen } from '@/components/layout';
import { SubscriptionNotice } from '@/components/subscription';
import { EmptyState } from '@/components/ui';
import { captureRequested, useAppDispatch, useAppSelector, usePreference } from '@/data';
import { useT } from '@/i18n';

import { ActionSheets, type OpenSheet } from './ActionSheets';
import { AgendaList } from './AgendaList';
import { CountStrip } from './CountStrip';
import { DaySummary } from './DaySummary';
import { FIRST_FOLDS, type Fold, type ListItem, type SectionName } from './listItems';
import { MoveOverdueSheet } from './MoveOverdueSheet';
import { selectIsEmpty, selectListItems } from './selectors';
import { TodayHeader } from './TodayHeader';
import { useAct } from './useAct';
import { useSectionInView } from './useSectionInView';

export function TodayScreen({ footer }: { footer?: ReactNode }): ReactNode {
  return (
    <Screen mode="list">
      <TodayHeader />
      <Agenda footer={footer} />
    </Screen>
  );
}

/** Apart from the screen's frame, which a change of the list need not draw again. */
function Agenda({ footer }: { footer: ReactNode }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const [folds, setFolds] = usePreference('todayFolds', FIRST_FOLDS);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isMovingOverdue, setMovingOverdue] = useState(false);
  const act = useAct(setSheet);
  const items = useAppSelector((state) => selectListItems(state, folds));
  const list = useRef<FlashListRef<ListItem>>(null);
  const { section: sectionInView, jumpTo, onScroll } = useSectionInView(list);
  const isEmpty = useAppSelector(selectIsEmpty);

  const fold = (section: SectionName, to: Fold): void => setFolds({ ...folds, [section]: to });
  const show = (group: TodayGroup): void => {
    if (folds[group] === 'closed') fold(group, 'short');
    jumpTo(group);
  };

  return (
    <>
      <CountStrip current={isEmpty ? undefined : sectionInView} onJump={show} />
      <AgendaList
        list={list}
        items={items}
        onFold={fold}
        onAct={act}
        onMoveOverdue={() => setMovingOverdue(true)}
        onScroll={onScroll}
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
    </>
  );
}
