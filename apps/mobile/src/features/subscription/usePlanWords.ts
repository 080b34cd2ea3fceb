import { dayAt, type Instant, type Plan, type PriceList, priceOf } from '@baton/domain';
import { useMemo } from 'react';

import { selectTimeZone, selectToday, useAppSelector } from '@/data';
import { useFormat, useT } from '@/i18n';

interface PlanWords {
  seats(count: number): string;
  plan(plan: Plan): string;
  /** Empty for a pack that is no longer sold. */
  price(plan: Plan, priceList: PriceList): string;
  /** With the year only when it is not this one. */
  date(instant: Instant): string;
}

export function usePlanWords(): PlanWords {
  const t = useT();
  const format = useFormat();
  const timeZone = useAppSelector(selectTimeZone);
  const year = useAppSelector(selectToday).slice(0, 4);

  return useMemo(() => {
    const seats = (count: number): string => t('subscription.seats', { count });
    return {
      seats,
      plan: (plan) => t(`subscription.plan.${plan.period}`, { seats: seats(plan.seats) }),
      price(plan, priceList) {
        const amount = priceOf(plan, priceList);
        if (amount === undefined) return '';
        const price = format.price(amount, priceList.currency);
        return t(`subscription.price.${plan.period}`, { price });
      },
      date(instant) {
        const day = dayAt(Date.parse(instant), timeZone);
        return format.day(day, day.startsWith(year) ? 'short' : 'withYear');
      },
    };
  }, [format, t, timeZone, year]);
}
