import { useTranslation } from 'react-i18next';

import type { TrafficHour } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

/** Returns a function that formats an hour's figures as a headline and optional details. */
export function useHourSummary() {
  const { t } = useTranslation('traffic');
  const { formatTime } = useFormatters();

  return ({ startsAt, admissionCount, peakOccupancy, guestCount, refusalCount }: TrafficHour) => ({
    headline: joinDetails(
      formatTime(startsAt),
      peakOccupancy === null ? t('hour.upcoming') : t('hour.admitted', { count: admissionCount }),
      peakOccupancy === null ? null : t('hour.peak', { count: peakOccupancy }),
    ),
    details: joinDetails(
      guestCount > 0 ? t('hour.guests', { count: guestCount }) : null,
      refusalCount > 0 ? t('hour.refused', { count: refusalCount }) : null,
    ),
  });
}
