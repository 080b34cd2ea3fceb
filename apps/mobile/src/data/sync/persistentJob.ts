import { isFailure } from '../http';

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

export interface Job {
  /** Runs soon, unless it is pausing after a failure. */
  request(): void;
  /** Runs now, for when the cause of a failure has probably gone. */
  hurry(): void;
}

/** Runs `work` one at a time, again if asked meanwhile, and after a failure for ever with backoff. */
export function persistentJob(work: () => Promise<void>, signal: AbortSignal): Job {
  let isRunning = false;
  let isRequested = false;
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    isRunning = true;
    while (isRequested && !pause && !signal.aborted) {
      isRequested = false;
      try {
        await work();
        failures = 0;
      } catch (error) {
        if (signal.aborted) break;
        if (!isFailure(error)) console.error(error);
        const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS);
        pause = setTimeout(hurry, pauseMs * (0.5 + Math.random() / 2));
      }
    }
    isRunning = false;
  }

  function request(): void {
    isRequested = true;
    if (!isRunning) void run();
  }

  function hurry(): void {
    clearTimeout(pause);
    pause = undefined;
    request();
  }

  signal.addEventListener('abort', () => clearTimeout(pause));
  return { request, hurry };
}
