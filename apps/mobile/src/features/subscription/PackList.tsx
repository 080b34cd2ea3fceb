import { isSamePlan, type Plan, type PriceList } from '@baton/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group, ListRow } from '@/components/ui';
import { useT } from '@/i18n';
import { sizes } from '@/theme';

import { packsAround } from './packs';
import { usePlanWords } from './usePlanWords';

interface Props {
  priceList: PriceList;
  memberCount: number;
  current: Plan | null;
  booked: Plan | null;
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PackList({
  priceList,
  memberCount,
  current,
  booked,
  chosen,
  onChoose,
}: Props): ReactNode {
  const t = useT();
  const words = usePlanWords();
  // The short list stays around the first choice, so that rows do not move under the thumb.
  const [centre, setCentre] = useState<number | null>(chosen.seats);
  const shown = centre === null ? priceList.packs : packsAround(priceList.packs, centre);

  function standingOf(plan: Plan): string | undefined {
    if (isSamePlan(plan, current)) return t('subscription.packs.current');
    return current && isSamePlan(plan, booked) ? t('subscription.packs.booked') : undefined;
  }

  return (
    <Group>
      {shown.map(({ seats }) => {
        const plan = { seats, period: chosen.period };
        const fits = seats >= memberCount;
        const isChosen = fits && seats === chosen.seats;
        return (
          <ListRow
            key={seats}
            label={words.seats(seats)}
            subtitle={standingOf(plan)}
            value={
              fits
                ? words.price(plan, priceList)
                : t('subscription.packs.tooFew', { count: memberCount })
            }
            valueColor={isChosen ? 'text' : 'textMuted'}
            selected={isChosen}
            trailing={isChosen ? undefined : <View style={styles.tickSpace} />}
            // Not dimmed as a disabled button is, so that the reason can be read.
            onPress={fits ? () => onChoose(plan) : undefined}
          />
        );
      })}
      {shown.length < priceList.packs.length && (
        <ListRow label={t('subscription.packs.more')} onPress={() => setCentre(null)} />
      )}
    </Group>
  );
}

// Keeps the prices in one column.
const styles = StyleSheet.create({ tickSpace: { width: sizes.icon } });
