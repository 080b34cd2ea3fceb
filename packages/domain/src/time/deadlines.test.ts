import { describe, expect, it } from 'vitest';

import { dueAtOf, dueMovedTo, dueSeenFrom } from '../index';
import { aTask, dueOn, PRAGUE } from '../testing/builders';

const LOS_ANGELES = 'America/Los_Angeles';

describe('a deadline', () => {
  it('without a time is the same day in every zone', () => {
    const task = aTask({ due: dueOn('2027-01-15') });
    expect(dueSeenFrom(task, LOS_ANGELES)?.day).toBe('2027-01-15');
    expect(task.dueAt).toBe('2027-01-15T22:59:59.999Z');
  });

  it("with a time is shown on the viewer's clock", () => {
    expect(dueSeenFrom(aTask({ due: dueOn('2027-01-15', '08:00') }), LOS_ANGELES)).toEqual(
      dueOn('2027-01-14', '23:00', LOS_ANGELES),
    );
  });

  it("in a zone that this phone does not know is read on the phone's own clock", () => {
    expect(dueAtOf(dueOn('2027-01-15', '08:00', 'Europe/Renamed'))).toBe(
      new Date(2027, 0, 15, 8).toISOString(),
    );
  });

  it('keeps its time when its day moves', () => {
    expect(dueMovedTo(aTask({ due: dueOn('2027-01-06', '16:30') }), '2027-01-08', PRAGUE)).toEqual(
      dueOn('2027-01-08', '16:30'),
    );
  });

  it('moves past a skipped hour and takes the first of a repeated one', () => {
    expect(dueAtOf(dueOn('2027-03-28', '02:30'))).toBe('2027-03-28T01:30:00.000Z');
    expect(dueAtOf(dueOn('2027-10-31', '02:30'))).toBe('2027-10-31T00:30:00.000Z');
  });
});
