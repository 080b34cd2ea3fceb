import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function feedback(play: () => Promise<void>): () => void {
  return () => {
    // A device without a motor refuses, and nothing depends on the buzz.
    if (Platform.OS !== 'web') play().catch(() => undefined);
  };
}

export const haptics = {
  tap: feedback(async () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: feedback(async () => Haptics.selectionAsync()),
  success: feedback(async () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
};
