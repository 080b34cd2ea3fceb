import { TODAY_GROUPS, type TodayGroup } from '@baton/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import IconSun from '@tabler/icons-react-native/IconSun';
import { type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Screen, useBottomInset } from '@/components/layout';
import { SubscriptionNotice } from '@/components/task';
import { EmptyState } from '@/components/ui';
import { captureRequested, refresh, useAppDispatch, useAppSelector, usePreference } from '@/data';
import { useT } from '@/i18n';
import { spacing } from '@/theme';

import { ActionSheets, type OpenSheet } from './ActionSheets';
import { CardSlice } from './CardSlice';
import { CountStrip } from './CountStrip';
import { FIRST_FOLDS, type Fold, type ListItem, listItemsOf, type SectionName } from './listItems';
import { selectAgenda } from './selectors';
import { TodayHeader } from './TodayHeader';

const keyOf = ({ key }: ListItem): string => key;
const typeOf = ({ kind, section }: ListItem): string => (kind === 'task' ? section : kind);

export function TodayScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomInset(true);
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlashListRef<ListItem>>(null);
  const { groups, sections, overdue } = useAppSelector(selectAgenda);
  const [folds, setFolds] = usePreference('todayFolds', FIRST_FOLDS);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [current, setCurrent] = useState<SectionName>('startNow');
  const items = listItemsOf(sections, folds, overdue.length > 0);
  const isEmpty = TODAY_GROUPS.every((group) => groups[group].length === 0);

  const fold = (section: SectionName, to: Fold): void => setFolds({ ...folds, [section]: to });
  const jumpTo = async (group: TodayGroup): Promise<void> => {
    const index = items.findIndex(({ section }) => section === group);
    if (index < 0) return;
    if (folds[group] === 'closed') fold(group, 'short');
    setCurrent(group);
    await list.current?.scrollToIndex({ index, animated: !isMotionReduced });
  };
  const followScroll = ({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    // The last group is often too short to reach the top.
    const isAtEnd =
      contentOffset.y > 0 &&
      contentOffset.y + layoutMeasurement.height >= contentSize.height - spacing.lg;
    const topmost = items[(list.current?.getFirstVisibleIndex() ?? 0) + 1];
    setCurrent(isAtEnd || !topmost ? 'needsDecision' : topmost.section);
  };

  return (
    <Screen mode="list" tab>
      <TodayHeader />
      <CountStrip
        groups={groups}
        current={isEmpty ? undefined : current}
        onJump={(group) => void jumpTo(group)}
      />
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) => <CardSlice item={item} onFold={fold} onSheet={setSheet} />}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: spacing.lg }}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        refreshing={false}
        onRefresh={() => dispatch(refresh())}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
        ListHeaderComponentStyle={styles.notices}
        ListHeaderComponent={
          <>
            <SubscriptionNotice />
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
      {sheet && <ActionSheets sheet={sheet} onSheet={setSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { paddingTop: spacing.xs } });
