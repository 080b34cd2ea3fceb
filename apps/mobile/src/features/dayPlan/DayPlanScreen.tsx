import { type DayPlanItem } from '@baton/domain';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Screen } from '@/components/layout';
import { selectPlanProgress, selectTodaysPlan } from '@/components/task';
import { Button, EmptyState, Loading, Meter, Notice, Text } from '@/components/ui';
import {
  failureCodeOf,
  queueWrite,
  selectIsOnline,
  selectMe,
  selectTimeZone,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '@/data';
import { errorKey, useT } from '@/i18n';

import { useDraftPlanQuery } from './dayPlanApi';
import { PlanList } from './PlanList';

export function DayPlanScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { companyId } = useAppSelector(selectMe);
  const date = useAppSelector(selectToday);
  const saved = useAppSelector(selectTodaysPlan);
  const [isReplanning, setIsReplanning] = useState(false);

  function confirm(ordered: DayPlanItem[]): void {
    const items = ordered.map((item, order) => ({ ...item, order }));
    dispatch(queueWrite({ type: 'plan.confirm', plan: { companyId, date, items } }));
    setIsReplanning(false);
  }

  return (
    <Screen title={t('dayPlan.title')} back mode="list">
      {saved && !isReplanning ? (
        <PlanList items={saved.items}>
          <Progress />
          <Notice tone="success" icon={IconCheck} message={t('dayPlan.confirmed')} />
          <Button
            variant="secondary"
            label={t('dayPlan.planAgain')}
            onPress={() => setIsReplanning(true)}
          />
        </PlanList>
      ) : (
        <Draft key={date} companyId={companyId} date={date} onConfirm={confirm} />
      )}
    </Screen>
  );
}

function Progress(): ReactNode {
  const t = useT();
  const progress = useAppSelector(selectPlanProgress, shallowEqual);
  if (!progress) return null;
  const label = t('dayPlan.progress', progress);
  return (
    <>
      <Text variant="detail" color="textMuted" centered>
        {label}
      </Text>
      <Meter label={label} value={progress.done} max={progress.total} color="success" />
    </>
  );
}

interface DraftProps {
  companyId: string;
  date: string;
  onConfirm: (items: DayPlanItem[]) => void;
}

function orderOf(items: DayPlanItem[] = []): string {
  return items.map(({ taskId }) => taskId).join();
}

function Draft({ companyId, date, onConfirm }: DraftProps): ReactNode {
  const t = useT();
  const timeZone = useAppSelector(selectTimeZone);
  const [variant, setVariant] = useState(0);
  const [rejectedOrder, setRejectedOrder] = useState<string | null>(null);
  const [reordered, setReordered] = useState<DayPlanItem[] | null>(null);
  const { currentData, error, isFetching, refetch } = useDraftPlanQuery({
    companyId,
    date,
    timeZone,
    variant,
  });
  const items = reordered ?? currentData?.items;
  const needsConnection = failureCodeOf(error) === 'offline';

  const isOnline = useAppSelector(selectIsOnline);
  const resume = useEffectEvent(() => needsConnection && void refetch());
  useEffect(() => {
    if (isOnline) resume();
  }, [isOnline]);

  function regenerate(): void {
    setRejectedOrder(orderOf(currentData?.items));
    setReordered(null);
    setVariant(variant + 1);
  }

  if (isFetching) return <Loading label={t('dayPlan.drafting')} />;
  if (!items) {
    const retry = { label: t('common.retry'), onPress: refetch };
    return needsConnection ? (
      <EmptyState icon={IconCloudOff} title={t('dayPlan.needsConnection')} action={retry} />
    ) : (
      <EmptyState title={t('dayPlan.failed')} message={t(errorKey(error))} action={retry} />
    );
  }
  if (items.length === 0)
    return <EmptyState title={t('dayPlan.empty')} message={t('dayPlan.emptyHint')} />;
  return (
    <PlanList items={items} onReorder={setReordered}>
      {!reordered && orderOf(items) === rejectedOrder && (
        <Notice message={t('dayPlan.sameOrder')} />
      )}
      <Button label={t('dayPlan.confirm')} onPress={() => onConfirm(items)} />
      <Button variant="plain" label={t('dayPlan.regenerate')} onPress={regenerate} />
    </PlanList>
  );
}
