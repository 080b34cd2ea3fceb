import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { type ShareOutcome } from './types';

export async function writeClipboard(text: string): Promise<ShareOutcome> {
  return (await setStringAsync(text).catch(() => false)) ? 'copied' : 'failed';
}

/** Empty when the clipboard holds no text, or the system does not let the app read it. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
