import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { persistentJob } from './persistentJob';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test.each([
  ['no network', { code: 'offline' }, false],
  ['a refusal', { code: 'rate_limited' }, false],
  ['a programming error', new TypeError('not a function'), true],
  ['a full disk', new DOMException('No room', 'QuotaExceededError'), true],
])('a job is retried after %s, and logs only the unexpected', async (_name, error, isLogged) => {
  const work = vi.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);
  persistentJob(work, new AbortController().signal).request();
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
  expect(vi.mocked(console.error).mock.calls).toEqual(isLogged ? [[error]] : []);
});

test('an aborted job is neither retried nor logged', async () => {
  const controller = new AbortController();
  const work = vi.fn().mockRejectedValue(new Error('The company was closed'));
  persistentJob(work, controller.signal).request();
  controller.abort();
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(1);
  expect(console.error).not.toHaveBeenCalled();
});
