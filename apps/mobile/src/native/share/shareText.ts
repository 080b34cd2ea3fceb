import { Share } from 'react-native';

import { type ShareOutcome } from './types';

/** Opens the system's share sheet. expo-sharing takes only files, and refuses a link on Android. */
export async function shareText(message: string): Promise<ShareOutcome> {
  try {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  } catch {
    return 'failed';
  }
}
