import { fromZonedTime } from 'date-fns-tz';
import { useMemo } from 'react';

import { isAdmission } from '@/domain/duplicates';
import { getLocalDate } from '@/domain/local-time';
import { type DeskVisit, selectVisits, useAppSelector, useLounge, useNow } from '@/store';

/** The customers admitted on the lounge's current day, latest first. */
export function useAdmissionsToday(): DeskVisit[] {
  const { timezone } = useLounge();
  const today = getLocalDate(useNow().getTime(), timezone);
  const visits = useAppSelector(selectVisits);
  return useMemo(() => {
    const dayStart = fromZonedTime(`${today}T00:00:00`, timezone).getTime();
    return visits.filter((visit) => isAdmission(visit) && Date.parse(visit.checkInAt) >= dayStart);
  }, [visits, today, timezone]);
}
