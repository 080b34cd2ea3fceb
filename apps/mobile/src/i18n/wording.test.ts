import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { formatsFor } from './formats';
import { errorKey, loadLanguage, translatorFor } from './translator';

const t = translatorFor('en');
const format = formatsFor('en-GB', t);

describe('translations', () => {
  it('are English until a language is loaded, and then follow its plural rule', async () => {
    const daysAgo = (count: number) => translatorFor('pl')('common.daysAgo', { count });
    expect([1, 3].map(daysAgo)).toEqual(['1 day ago', '3 days ago']);
    await loadLanguage('pl');
    expect([1, 3].map(daysAgo)).toEqual(['1 dzień temu', '3 dni temu']);
  });

  it('show what a person typed as it was typed', () => {
    expect(t('common.dayAndTime', { day: '$& %{time}', time: '<b>' })).toBe('$& %{time} <b>');
  });

  it('name a former member in a form that German need not inflect', async () => {
    await loadLanguage('de');
    const de = translatorFor('de');
    expect(de('today.facts.from', { name: de('common.formerMember') })).toBe('von Ex-Mitglied');
  });

  it('word any failure', () => {
    expect(t(errorKey({ code: 'invite_invalid' }))).toBe('This invite is no longer valid.');
    expect(errorKey(new Error('boom'))).toBe('errors.server_error');
  });
});

describe('formats', () => {
  it.each([
    ['2027-01-05', 'Yesterday'],
    ['2027-01-06', 'Today'],
    ['2027-01-07', 'Tomorrow'],
    ['2027-01-12', 'Tuesday'],
    ['2027-01-13', '13 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('call %s "%s" on Wednesday 6 January', (day, expected) => {
    expect(format.relativeDay(day, '2027-01-06')).toBe(expected);
  });

  it('write lengths of time', () => {
    expect([0, 45, 119.7, 255].map(format.duration)).toEqual([
      '0 min',
      '45 min',
      '2 h',
      '4 h 15 min',
    ]);
    expect([-5, 724_000, 90_061_000].map(format.stopwatch)).toEqual(['00:00', '12:04', '25:01:01']);
    expect(format.ago('2027-01-06T07:30:00Z', Date.parse('2027-01-06T10:00:00Z'))).toBe(
      '2 hours ago',
    );
  });

  it('follow the device into another zone', () => {
    onTestFinished(() => void vi.unstubAllEnvs());
    const instant = '2027-01-06T22:30:00Z';
    vi.stubEnv('TZ', 'Europe/Prague');
    expect([format.time('23:00'), format.date(instant)]).toEqual(['23:00', '6 Jan 2027']);
    vi.stubEnv('TZ', 'Asia/Tokyo');
    expect([format.time('23:00'), format.date(instant)]).toEqual(['23:00', '7 Jan 2027']);
  });

  it('show cents only when a price has them', () => {
    expect([format.price(100, 'EUR'), format.price(9.5, 'EUR')]).toEqual(['€100', '€9.50']);
  });
});
