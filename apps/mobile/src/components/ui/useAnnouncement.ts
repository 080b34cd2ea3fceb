import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. A browser does so for role="alert", but a phone does not. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
