import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getCabinClass } from '@/domain/cabins';
import { isPaymentCard } from '@/domain/documents';
import { getDepartureTime } from '@/domain/flight-rules';
import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { FlightStatusBadge } from '@/features/flights/components/flight-status-badge';
import type { Flight } from '@/shared/api';
import { Icon, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { getContrastColor, useColors } from '@/shared/theme';

import type { Assessment } from '../lib/use-assessment';

/** Draws the document like the pass or card in the customer's hand. */
export function DocumentCard({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation(['desk', 'common']);
  const { isTablet } = useLayout();
  const colors = useColors();
  const { document, issuer, flight } = assessment;
  const toAirport = document.toAirport ?? flight?.toAirport;
  const bandColor = issuer?.colour ?? colors.muted;
  const bandTextStyle = { color: getContrastColor(bandColor) };
  const unknownIssuerName = document.carrier
    ? t('document.carrier', { carrier: document.carrier })
    : t('document.unknownPartner');

  return (
    <View className="overflow-hidden rounded-input border border-divider bg-screen">
      <View
        className="flex-row items-center justify-between gap-3 px-5 py-3"
        style={{ backgroundColor: bandColor }}
      >
        <Text variant="label" numberOfLines={1} className="shrink" style={bandTextStyle}>
          {issuer?.name ?? unknownIssuerName}
        </Text>
        <Text variant="caption" className="shrink-0" style={bandTextStyle}>
          {t(`common:docTypes.${document.docType}`)}
        </Text>
      </View>
      <View className="gap-2 px-5 py-4">
        <Text variant={isTablet ? 'figure' : 'title'} weight="bold">
          {formatCustomerName(document.customerName)}
        </Text>
        {document.fromAirport && toAirport ? (
          <View className="flex-row items-center gap-3">
            <Text variant={isTablet ? 'display' : 'figure'}>{document.fromAirport}</Text>
            <DashedLine pattern="2 3" className="flex-1" />
            <Icon icon={PlaneTakeoff} size={22} />
            <DashedLine pattern="2 3" className="flex-1" />
            <Text variant={isTablet ? 'display' : 'figure'}>{toAirport}</Text>
          </View>
        ) : null}
        <DocumentFields assessment={assessment} />
      </View>
      {document.flightNo ? <FlightStub flight={flight} /> : null}
    </View>
  );
}

function DocumentFields({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation('desk');
  const { formatDay, formatNumber } = useFormatters();
  const { isTablet } = useLayout();
  const { document, issuer, voucher } = assessment;
  const { docType, docNumber, flightNo, cabin } = document;
  const isPass = docType === 'boardingPass';
  const displayedNumber = isPaymentCard(docType, issuer)
    ? t('document.lastDigits', { digits: docNumber })
    : docNumber;
  const fields = [
    { key: 'number', value: !isPass && displayedNumber },
    { key: 'flight', value: flightNo && formatFlightNumber(flightNo) },
    { key: 'date', value: isPass && isTablet && formatDay(document.flightDate, 'short') },
    { key: 'cabin', value: cabin && joinDetails(cabin, t(`cabins.${getCabinClass(cabin)}`)) },
    { key: 'seat', value: document.seat },
    { key: 'tier', value: !isPass && document.tier },
    { key: 'usesLeft', value: voucher && formatNumber(voucher.usesLeft) },
    { key: 'validTo', value: voucher && formatDay(voucher.validTo) },
  ] as const;

  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
      {fields.map(({ key, value }) =>
        value ? (
          <View key={key} accessible className="max-w-full">
            <Text variant="caption" color="muted">
              {t(`document.${key}`)}
            </Text>
            <Text variant="section" weight="semibold">
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}

function FlightStub({ flight }: { flight: Flight | null }) {
  const { t } = useTranslation('desk');
  const { formatTime } = useFormatters();
  return (
    <>
      <DashedLine pattern="6 4" />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-5 py-3">
        <FlightStatusBadge flight={flight} />
        {flight && flight.status !== 'cancelled' ? (
          <Text color="muted">
            {t('document.departs')}{' '}
            <Text weight="bold">{formatTime(getDepartureTime(flight))}</Text>
            {flight.gate ? ` · ${t('document.gate')} ` : null}
            <Text weight="bold">{flight.gate}</Text>
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** iOS does not draw a dashed border on one side of a view. */
function DashedLine({ pattern, className }: { pattern: string; className?: string }) {
  const { divider } = useColors();
  return (
    <View aria-hidden className={className}>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={divider}
          strokeWidth={2}
          strokeDasharray={pattern}
        />
      </Svg>
    </View>
  );
}
