import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type FeedbackKind, usePlatform } from '@/shared/platform';
import { selectSettings, useAppSelector } from '@/store';

/** Returns a function that vibrates and, unless the sound is turned off, plays a tone. */
export function useFeedback(): (kind: FeedbackKind) => void {
  const { feedback } = usePlatform();
  const { isSoundEnabled } = useAppSelector(selectSettings);
  return (kind) => {
    feedback.vibrate(kind);
    if (isSoundEnabled) feedback.playSound(kind);
  };
}

/** Signals a verdict by haptic, sound and screen reader, and again whenever `kind` changes. */
export function useVerdictFeedback(kind: FeedbackKind, announcement: string): void {
  const giveFeedback = useFeedback();
  const signalVerdict = useEffectEvent((currentKind: FeedbackKind) => {
    giveFeedback(currentKind);
    AccessibilityInfo.announceForAccessibility(announcement);
  });
  useEffect(() => signalVerdict(kind), [kind]);
}
