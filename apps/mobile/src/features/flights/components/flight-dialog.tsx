import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { Avatar, Button, Dialog, ListRow, Section, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { type OpenVisit, useHasRole } from '@/store';

import type { BoardEntry } from '../lib/board';
import { GateCell, TimeCell } from './flight-cells';
import { FlightStatusBadge } from './flight-status-badge';

function CustomerList({ visits }: { visits: OpenVisit[] }) {
  const { t } = useTranslation('flights');
  const customers = visits
    .map((visit) => ({ ...visit, name: formatCustomerName(visit.customerName) }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return customers.map(({ guestsFree, guestsPaid, id, name, seat }, index) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        seat && t('seat', { seat }),
        guestsFree + guestsPaid > 0 ? t('guests', { count: guestsFree + guestsPaid }) : null,
      )}
      hasDivider={index < customers.length - 1}
    />
  ));
}

type FlightDialogProps = {
  entry: BoardEntry;
  now: Date;
  isStale: boolean;
  onEdit: () => void;
  onClose: () => void;
};

/** What an agent needs for a boarding call. */
export function FlightDialog({ entry, now, isStale, onEdit, onClose }: FlightDialogProps) {
  const { t } = useTranslation('flights');
  const canEdit = useHasRole('supervisor');
  const { flight, headCount, toAirport, visits } = entry;
  const flightNumber = formatFlightNumber(entry.flightNo);
  const facts = [
    { label: t('columns.time'), value: <TimeCell entry={entry} now={now} /> },
    { label: t('columns.gate'), value: <GateCell entry={entry} /> },
    { label: t('columns.status'), value: <FlightStatusBadge flight={isStale ? null : flight} /> },
  ];

  return (
    <Dialog
      isVisible
      title={toAirport ? t('flightTo', { flight: flightNumber, toAirport }) : flightNumber}
      onClose={onClose}
      footer={
        canEdit && (
          <Button
            variant="tonal"
            icon={Pencil}
            label={t(flight ? 'edit' : 'setStatus')}
            onPress={onEdit}
          />
        )
      }
    >
      <View className="flex-row flex-wrap gap-4 rounded-input border border-divider p-4">
        {facts.map(({ label, value }) => (
          <View key={label} className="grow items-start gap-1">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {value}
          </View>
        ))}
      </View>
      {headCount > 0 ? (
        <Section title={t('headCount', { count: headCount })}>
          <CustomerList visits={visits} />
        </Section>
      ) : (
        <Text color="muted">{t('noCustomers')}</Text>
      )}
    </Dialog>
  );
}
