import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findCarrier } from '@/domain/documents';
import { getDepartureTime } from '@/domain/flight-rules';
import { getLocalDate } from '@/domain/local-time';
import { getFlightCarrier } from '@/domain/normalization';
import { Icon, IconTile, PartnerMark, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { selectPartners, useAppSelector, useLounge } from '@/store';

import type { BoardEntry } from '../lib/board';

export const NO_VALUE = '–';

type CellProps = { entry: BoardEntry };

function ReplacedValue({ value }: { value: string }) {
  const { t } = useTranslation('flights');
  return (
    <Text
      variant="caption"
      color="muted"
      isTabular
      aria-label={t('previousValue', { value })}
      className="line-through"
    >
      {value}
    </Text>
  );
}

/** The departure time, above the scheduled time if that differs and the day if it is not today. */
export function TimeCell({ entry, now }: CellProps & { now: Date }) {
  const { formatDay, formatTime } = useFormatters();
  const { timezone } = useLounge();
  const { flight, highlights } = entry;
  const time = flight ? formatTime(getDepartureTime(flight)) : NO_VALUE;
  const scheduledTime = flight ? formatTime(flight.sched) : NO_VALUE;
  const day = flight ? getLocalDate(getDepartureTime(flight), timezone) : entry.date;

  return (
    <View>
      <Text variant="section" isTabular color={highlights.isTimeChanged ? 'accent' : 'ink'}>
        {time}
      </Text>
      {scheduledTime !== time && <ReplacedValue value={scheduledTime} />}
      {day !== getLocalDate(now.getTime(), timezone) && (
        <Text variant="caption" color="muted">
          {formatDay(day, 'short')}
        </Text>
      )}
    </View>
  );
}

export function GateCell({ entry: { flight, highlights } }: CellProps) {
  return (
    <View>
      <Text variant="section" isTabular color={highlights.isGateChanged ? 'accent' : 'ink'}>
        {flight?.gate ?? NO_VALUE}
      </Text>
      {highlights.previousGate ? <ReplacedValue value={highlights.previousGate} /> : null}
    </View>
  );
}

export function HeadCountCell({ entry: { headCount } }: CellProps) {
  const { t } = useTranslation('flights');
  if (headCount === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Users} size={16} />
      <Text variant="label" isTabular aria-label={t('headCount', { count: headCount })}>
        {headCount}
      </Text>
    </View>
  );
}

/** The partner that operates the flight, if any. */
export function useCarrier(flightNo: string) {
  return findCarrier(useAppSelector(selectPartners), getFlightCarrier(flightNo));
}

export function CarrierMark({ flightNo }: { flightNo: string }) {
  const carrier = useCarrier(flightNo);
  return carrier ? (
    <PartnerMark partner={carrier} />
  ) : (
    <IconTile icon={PlaneTakeoff} tone="neutral" />
  );
}
