import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { getDepartureTime } from '@/domain/flight-rules';
import type { Flight } from '@/shared/api';
import { Badge, type Tone } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

const STATUS_TONES: Record<Flight['status'], Tone> = {
  scheduled: 'success',
  delayed: 'danger',
  boarding: 'warning',
  departed: 'neutral',
  cancelled: 'danger',
};

/** `flight` is null when its status is unknown. A delay is shown as its length. */
export function FlightStatusBadge({ flight }: { flight: Flight | null }) {
  const { t } = useTranslation('flights');
  const { formatDuration } = useFormatters();
  if (!flight) return <Badge label={t('statuses.unknown')} />;

  const delayMinutes = (getDepartureTime(flight) - Date.parse(flight.sched)) / millisecondsInMinute;
  const isAwaitingBoarding = flight.status === 'scheduled' || flight.status === 'delayed';
  if (isAwaitingBoarding && delayMinutes >= 1) {
    const duration = formatDuration(delayMinutes);
    return <Badge tone="danger" label={t('statuses.delay', { duration })} />;
  }
  return <Badge tone={STATUS_TONES[flight.status]} label={t(`statuses.${flight.status}`)} />;
}
