/** Call it as a drag ends. A phone has already cancelled the press under the finger. */
export function cancelPressUnderDrag(): void {}
