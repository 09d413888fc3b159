import { useEffect, useState } from 'react';

import { type LocationFix, usePlatform } from '@/shared/platform';

export const MAX_ACCURACY_METERS = 100;
export const LOUNGE_RADIUS_METERS = 500;

/** How long the fix may stay missing or coarse before the screen suggests what to do. */
const ADVICE_DELAY_MS = 10_000;

type AccurateFix = LocationFix & { accuracy: number };

export function isAccurateFix(fix: LocationFix | null): fix is AccurateFix {
  return fix?.accuracy != null && fix.accuracy <= MAX_ACCURACY_METERS;
}

/** Watches the position while the calling component is mounted. */
export function useLocationFix() {
  const { location } = usePlatform();
  const [reading, setReading] = useState<LocationFix | 'unavailable' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(
    () => location.watchPosition(setReading, () => setReading('unavailable')),
    [location, attemptCount],
  );

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ADVICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const fix = reading === 'unavailable' ? null : reading;
  return {
    fix,
    isUnavailable: reading === 'unavailable',
    needsAdvice: hasDelayElapsed && !isAccurateFix(fix),
    restartWatch() {
      setReading(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
