import { useState } from 'react';

export interface Attempt {
  isBusy: boolean;
  /** What the last run threw, until the next one starts. */
  failure: unknown;
  run: (work: () => Promise<unknown>) => void;
}

/** Tracks work that a button starts, so that the screen can show it running or failed. */
export function useAttempt(): Attempt {
  const [state, setState] = useState({ isBusy: false, failure: null as unknown });
  function run(work: () => Promise<unknown>): void {
    if (state.isBusy) return;
    setState({ isBusy: true, failure: null });
    work().then(
      () => setState({ isBusy: false, failure: null }),
      (failure: unknown) => setState({ isBusy: false, failure }),
    );
  }
  return { ...state, run };
}
