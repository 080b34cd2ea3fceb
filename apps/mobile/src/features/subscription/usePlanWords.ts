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
  /** The renewal terms, with the next payment. */
  terms(plan: Plan, priceList: PriceList, nextPayment: Instant): string;
}

export function usePlanWords(): PlanWords {
  const t = useT();
  const format = useFormat();
  const timeZone = useAppSelector(selectTimeZone);
  const year = useAppSelector(selectToday).slice(0, 4);

  return useMemo(() => {
    const seats = (count: number): string => t('subscription.seats', { count });
    const amount = (plan: Plan, priceList: PriceList): string => {
      const price = priceOf(plan, priceList);
      return price === undefined ? '' : format.price(price, priceList.currency);
    };
    const date = (instant: Instant): string => {
      const day = dayAt(Date.parse(instant), timeZone);
      return format.day(day, day.startsWith(year) ? 'short' : 'withYear');
    };
    return {
      seats,
      date,
      plan: (plan) => t(`subscription.plan.${plan.period}`, { seats: seats(plan.seats) }),
      price(plan, priceList) {
        const price = amount(plan, priceList);
        return price && t(`subscription.price.${plan.period}`, { price });
      },
      terms: (plan, priceList, nextPayment) =>
        t('subscription.summary.terms', {
          price: amount(plan, priceList),
          date: date(nextPayment),
        }),
    };
  }, [format, t, timeZone, year]);
}
