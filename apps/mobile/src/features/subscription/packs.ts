import { type Pack } from '@baton/domain';

/** The pack in question with one neighbour on each side. */
export function packsAround(packs: Pack[], seats: number): Pack[] {
  const index = packs.findLastIndex((pack) => pack.seats <= seats);
  const first = Math.max(0, index - 1);
  return packs.slice(first, first + 3);
}

/** The whole months that a year saves in every pack. */
export function freeMonthsOf(packs: Pack[]): number {
  // Rounded first, since 99.9 / 9.99 is not quite 10 in floating point.
  const monthsPaid = packs.map(({ monthly, yearly }) => Number((yearly / monthly).toFixed(6)));
  return 12 - Math.ceil(Math.max(...monthsPaid));
}
