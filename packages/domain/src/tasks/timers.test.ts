import { describe, expect, it } from 'vitest';

import { stoppedEntry, type TimeEntry, timerStartEffects } from '../index';
import { aTask } from '../testing/builders';

const at = (time: string): string => `2027-01-06T${time}:00.000Z`;
const start = (time: string, others: TimeEntry[] = []): [TimeEntry, ...TimeEntry[]] =>
  timerStartEffects(aTask(), { id: time, startedAt: at(time) }, 'alena', others);

describe('a timer', () => {
  it('counts from tap to tap, and the earlier of two stops wins', () => {
    const [running] = start('09:00');
    expect(stoppedEntry(stoppedEntry(running, at('10:30')), at('12:00')).minutes).toBe(90);
    expect(stoppedEntry(stoppedEntry(running, at('12:00')), at('10:30')).minutes).toBe(90);
  });

  it('ends at the next start, whichever arrives first', () => {
    const ended = { id: '09:00', endedAt: at('09:45'), minutes: 45 };
    expect(start('09:45', start('09:00'))).toMatchObject([{ id: '09:45', endedAt: null }, ended]);
    expect(start('09:00', start('09:45'))).toMatchObject([ended]);
  });

  it('never runs backwards when the clock does', () => {
    expect(stoppedEntry(start('09:00')[0], at('08:00'))).toMatchObject({
      endedAt: at('09:00'),
      minutes: 0,
    });
  });
});
