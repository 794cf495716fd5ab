import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones read a message aloud when it appears. Browsers do the same for its `alert` or `status` role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
