import { type PriceList, priceListSchema } from '@baton/domain';

const MONTHLY_EUROS = { 5: 25, 10: 45, 25: 100, 50: 180, 100: 320, 250: 700, 1000: 2400 };
const MONTHS_PAID_IN_A_YEAR = 10;

export const DEFAULT_PRICE_LIST: PriceList = priceListSchema.parse({
  currency: 'EUR',
  packs: Object.entries(MONTHLY_EUROS).map(([seats, monthly]) => ({
    seats: Number(seats),
    monthly,
    yearly: monthly * MONTHS_PAID_IN_A_YEAR,
  })),
});
