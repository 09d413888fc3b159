import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on iOS, which ignores `aria-live`. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
