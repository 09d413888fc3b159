import { addMinutes } from 'date-fns/addMinutes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDepartureTime } from '@/domain/flight-rules';
import { getPartySize } from '@/domain/party-rules';
import { Badge, Card, Stat, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';
import { selectOpenVisits, useAppSelector, useNow, useOccupancy } from '@/store';

import { getOccupancyTone } from '../lib/occupancy-tone';
import { useAdmissionsToday } from '../lib/use-admissions-today';
import { OccupancyGauge } from './occupancy-gauge';

const LEAVING_SOON_MINUTES = 30;

export const OccupancySummary = memo(function OccupancySummary() {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const { occupied, capacity } = useOccupancy();
  const tone = getOccupancyTone(occupied, capacity);
  const seatsFree = capacity - occupied;
  const fullLabel =
    seatsFree < 0 ? t('occupancy.over', { count: -seatsFree }) : t('occupancy.full');
  const gauge = (
    <OccupancyGauge
      occupied={occupied}
      capacity={capacity}
      color={tone}
      size={isTablet ? 140 : 88}
    />
  );
  const heading = (
    <>
      <Text role="heading" variant="section">
        {t('occupancy.title')}
      </Text>
      <Badge
        tone={tone}
        label={seatsFree > 0 ? t('occupancy.seatsFree', { count: seatsFree }) : fullLabel}
      />
    </>
  );

  if (!isTablet) {
    return (
      <View className="flex-row items-center gap-5">
        {gauge}
        <View className="shrink items-start gap-1.5">{heading}</View>
      </View>
    );
  }
  return (
    <Card className="flex-row items-center gap-6 px-6 pb-3 pt-5">
      {gauge}
      <View className="flex-1 gap-3 pb-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">{heading}</View>
        <DailyFigures />
      </View>
    </Card>
  );
});

function DailyFigures() {
  const { t } = useTranslation('desk');
  const { formatNumber } = useFormatters();
  const now = useNow();
  const admissions = useAdmissionsToday();
  const openVisits = useAppSelector((state) => selectOpenVisits(state, now));
  const horizon = addMinutes(now, LEAVING_SOON_MINUTES).getTime();
  const guestCount = admissions.reduce((total, visit) => total + getPartySize(visit) - 1, 0);
  const leavingCount = openVisits
    .filter(
      ({ checkOutDueAt, flight }) =>
        checkOutDueAt.getTime() <= horizon ||
        (flight && flight.status !== 'cancelled' && getDepartureTime(flight) <= horizon),
    )
    .reduce((total, visit) => total + getPartySize(visit), 0);

  return (
    <View className="flex-row items-end justify-between gap-3">
      <Stat
        label={t('occupancy.admittedToday')}
        value={formatNumber(admissions.length)}
        className="shrink"
      />
      <Stat label={t('occupancy.guests')} value={formatNumber(guestCount)} />
      <Stat
        label={t('occupancy.leavingSoon', { minutes: LEAVING_SOON_MINUTES })}
        value={formatNumber(leavingCount)}
        className="shrink"
      />
    </View>
  );
}
