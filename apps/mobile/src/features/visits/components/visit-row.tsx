import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { FlightStatusBadge } from '@/features/flights/components/flight-status-badge';
import { PendingBadge } from '@/features/sync';
import { Badge, IconButton, ListRow, PartnerMark, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { selectPartnersById, useAppSelector } from '@/store';
import type { OpenVisit } from '@/store';

import { SwipeToCheckOut } from './swipe-to-check-out';

const STATUS_COLUMN = 'w-36';
const TIME_COLUMN = 'w-20';
const ACTIONS_COLUMN = 'w-[104px]';

type VisitRowProps = {
  visit: OpenVisit;
  onPress: () => void;
  onAddGuest: () => void;
  onCheckOut: () => Promise<void>;
};

function useVisitSummary(visit: OpenVisit) {
  const { t } = useTranslation(['visits', 'common']);
  const partner = useAppSelector((state) => selectPartnersById(state)[visit.partnerId ?? '']);
  const name = formatCustomerName(visit.customerName);
  const guestCount = visit.guestsFree + visit.guestsPaid;
  const documentLabel = visit.tier ?? t(`common:docTypes.${visit.docType}`);
  return {
    partner,
    name,
    guestSuffix: guestCount > 0 ? `+${guestCount}` : undefined,
    reference: visit.flightNo ? formatFlightNumber(visit.flightNo) : documentLabel,
  };
}

function PhoneRow({ visit, onPress }: VisitRowProps) {
  const { t } = useTranslation('visits');
  const { formatTime } = useFormatters();
  const { guestSuffix, name, partner, reference } = useVisitSummary(visit);
  const flightBadge = visit.flight && <FlightStatusBadge flight={visit.flight} />;

  return (
    <ListRow
      leading={<PartnerMark partner={partner} />}
      title={name}
      titleSuffix={guestSuffix}
      subtitle={joinDetails(reference, t('until', { time: formatTime(visit.checkOutDueAt) }))}
      trailing={visit.isPending ? <PendingBadge /> : flightBadge}
      onPress={onPress}
      className="min-h-[72px]"
    />
  );
}

function TabletRow({ visit, onAddGuest, onCheckOut, onPress }: VisitRowProps) {
  const { t } = useTranslation('visits');
  const { formatTime } = useFormatters();
  const { isWide } = useLayout();
  const { guestSuffix, name, partner, reference } = useVisitSummary(visit);
  const gate = visit.flight?.gate;

  return (
    <View className="flex-row items-center gap-3 border-b border-divider">
      <ListRow
        leading={<PartnerMark partner={partner} />}
        title={name}
        titleSuffix={guestSuffix}
        subtitle={joinDetails(
          isWide ? partner?.name : null,
          reference,
          visit.seat && t('seat', { seat: visit.seat }),
          gate && t('gate', { gate }),
        )}
        trailing={
          <>
            {visit.isPending && <PendingBadge />}
            {visit.flagged && <Badge tone="accent" label={t('flagged')} />}
            <View className={`${STATUS_COLUMN} items-start`}>
              {visit.flightNo !== null && <FlightStatusBadge flight={visit.flight} />}
            </View>
            {isWide && (
              <Text color="muted" isTabular className={TIME_COLUMN}>
                {formatTime(visit.checkInAt)}
              </Text>
            )}
            <Text variant="label" isTabular className={TIME_COLUMN}>
              {formatTime(visit.checkOutDueAt)}
            </Text>
          </>
        }
        hasDivider={false}
        onPress={onPress}
        className="min-h-[68px] flex-1"
      />
      <View className={`${ACTIONS_COLUMN} flex-row gap-2`}>
        <IconButton
          icon={UserPlus}
          label={t('addGuest.actionNamed', { name })}
          onPress={onAddGuest}
        />
        <IconButton
          icon={LogOut}
          variant="tonal"
          label={t('checkOutNamed', { name })}
          onPress={onCheckOut}
        />
      </View>
    </View>
  );
}

export function VisitRow(props: VisitRowProps) {
  const { isTablet } = useLayout();
  return (
    <SwipeToCheckOut onCheckOut={props.onCheckOut}>
      {isTablet ? <TabletRow {...props} /> : <PhoneRow {...props} />}
    </SwipeToCheckOut>
  );
}

/** The headings of the columns of `TabletRow`. */
export function VisitColumnHeadings() {
  const { t } = useTranslation('visits');
  const { isWide } = useLayout();
  const columns = [
    { label: t('columns.customer'), className: 'flex-1' },
    { label: t('columns.status'), className: STATUS_COLUMN },
    ...(isWide ? [{ label: t('columns.checkIn'), className: TIME_COLUMN }] : []),
    { label: t('columns.checkOut'), className: TIME_COLUMN },
  ];

  return (
    <View aria-hidden className="-mb-3 flex-row gap-3 border-b border-divider py-2">
      {columns.map(({ className, label }) => (
        <Text key={label} variant="caption" color="muted" numberOfLines={1} className={className}>
          {label}
        </Text>
      ))}
      <View className={ACTIONS_COLUMN} />
    </View>
  );
}
