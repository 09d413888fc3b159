import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { DocumentDraft } from '@/domain/types';
import { Banner, DetailRow, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { selectPartnersById, useAppSelector } from '@/store';

import type { ReceivedRead } from '../lib/use-test-read';

function DocumentFields({ document }: { document: DocumentDraft }) {
  const { t } = useTranslation('readers');
  const { formatDay } = useFormatters();
  const partner = useAppSelector((state) => selectPartnersById(state)[document.partnerId ?? '']);
  const { cabin, customerName, docNumber, flightDate, flightNo, fromAirport, toAirport } = document;
  const fields = [
    { label: t('test.fields.name'), value: customerName && formatCustomerName(customerName) },
    { label: t('test.fields.partner'), value: partner?.name },
    { label: t('test.fields.number'), value: docNumber },
    {
      label: t('test.fields.flight'),
      value:
        flightNo && joinDetails(formatFlightNumber(flightNo), flightDate && formatDay(flightDate)),
    },
    { label: t('test.fields.route'), value: fromAirport && `${fromAirport} → ${toAirport ?? ''}` },
    { label: t('test.fields.cabinAndSeat'), value: joinDetails(cabin, document.seat) },
  ];

  return (
    <View>
      {fields.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </View>
  );
}

export function TestReadResult({ read }: { read: ReceivedRead }) {
  const { t } = useTranslation(['readers', 'common']);
  const { formatTime } = useFormatters();
  const { characterCount, document, receivedAt, source, text } = read;
  const outcome = read.kind === 'paymentCard' ? 'paymentCard' : 'unrecognised';

  return (
    <View className="gap-3">
      {document?.docType ? (
        <>
          <Banner
            tone="success"
            title={t(`common:docTypes.${document.docType}`)}
            message={t(read.kind === 'document' ? 'test.complete' : 'test.incomplete')}
          />
          <DocumentFields document={document} />
        </>
      ) : (
        <Banner
          tone="warning"
          title={t(`test.${outcome}.title`)}
          message={t(`test.${outcome}.message`)}
        />
      )}
      <View className="gap-2 rounded-input bg-control p-4">
        <Text variant="caption" color="muted" weight="semibold">
          {joinDetails(
            t(`test.sources.${source}`),
            t('test.characters', { count: characterCount }),
            formatTime(receivedAt),
          )}
        </Text>
        <Text isTabular color={text === null ? 'muted' : 'ink'}>
          {text ?? t('test.withheld')}
        </Text>
      </View>
    </View>
  );
}
