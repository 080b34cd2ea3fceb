import { describe, expect, it } from 'vitest';

import {
  editEffects,
  stoppedEntry,
  type TaskStatus,
  type TimeEntry,
  timerStartEffects,
} from '../index';
import { anAuthor, aTask } from '../testing/builders';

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

describe('closing a task', () => {
  const author = { ...anAuthor(), madeAt: at('10:00'), storedAt: at('11:00') };
  const setStatus = (status: TaskStatus, timers: TimeEntry[]) => {
    const around = { requests: [], timers, successor: undefined, successorHasActivity: false };
    return editEffects(aTask(), { status }, around, author);
  };

  it.each(['done', 'cancelled'] as const)('as %s stops its timers at the tap', (status) => {
    expect(setStatus(status, start('09:15')).timeEntries).toMatchObject([
      { endedAt: at('10:00'), minutes: 45 },
    ]);
  });

  it('is the only change of status that stops them', () => {
    expect(setStatus('waiting', start('09:15')).timeEntries).toEqual([]);
  });

  it('keeps the time of someone who started before the news arrived', () => {
    expect(setStatus('done', start('10:40')).timeEntries).toMatchObject([{ minutes: 20 }]);
  });

  it('also stops an earlier start that arrives after it', () => {
    const [done] = setStatus('done', []).tasks;
    const startOn = (time: string) =>
      timerStartEffects(done, { id: time, startedAt: at(time) }, 'petr', []);
    expect(startOn('09:15')).toMatchObject([{ endedAt: at('10:00'), minutes: 45 }]);
    expect(startOn('12:00')).toMatchObject([{ endedAt: null }]);
  });
});
