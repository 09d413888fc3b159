import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatFlightNumber } from '@/domain/normalization';
import { Icon, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';

import { type BoardEntry, hasHighlight } from '../lib/board';
import {
  CarrierMark,
  GateCell,
  HeadCountCell,
  NO_VALUE,
  TimeCell,
  useCarrier,
} from './flight-cells';
import { FlightStatusBadge } from './flight-status-badge';

const COLUMN_CLASSES = {
  time: 'flex-[2]',
  flight: 'flex-[5]',
  destination: 'flex-[2.5]',
  gate: 'flex-[2]',
  status: 'flex-[4.5]',
  inLounge: 'flex-[2.5]',
};
const COLUMNS = ['time', 'flight', 'destination', 'gate', 'status', 'inLounge'] as const;

type CellsProps = { entry: BoardEntry; now: Date; isStale: boolean };

/** Says in words what changed, so that the highlight does not depend on color. */
function ChangeNote({ entry: { highlights } }: { entry: BoardEntry }) {
  const { t } = useTranslation('flights');
  const note = joinDetails(
    highlights.isGateChanged ? t('changes.gate') : null,
    highlights.isTimeChanged ? t('changes.time') : null,
    highlights.isStatusChanged ? t('changes.status') : null,
  );
  return note ? (
    <Text variant="caption" weight="semibold" color="accent">
      {note}
    </Text>
  ) : null;
}

function TabletCells({ entry, now, isStale }: CellsProps) {
  const carrier = useCarrier(entry.flightNo);
  return (
    <>
      <View className={COLUMN_CLASSES.time}>
        <TimeCell entry={entry} now={now} />
      </View>
      <View className={`${COLUMN_CLASSES.flight} flex-row items-center gap-3`}>
        <CarrierMark flightNo={entry.flightNo} />
        <View className="flex-1">
          <Text variant="label">{formatFlightNumber(entry.flightNo)}</Text>
          {hasHighlight(entry) && <ChangeNote entry={entry} />}
          {!hasHighlight(entry) && carrier && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {carrier.name}
            </Text>
          )}
        </View>
      </View>
      <Text variant="section" className={COLUMN_CLASSES.destination}>
        {entry.toAirport ?? NO_VALUE}
      </Text>
      <View className={COLUMN_CLASSES.gate}>
        <GateCell entry={entry} />
      </View>
      <View className={`${COLUMN_CLASSES.status} flex-row`}>
        <FlightStatusBadge flight={isStale ? null : entry.flight} />
      </View>
      <View className={`${COLUMN_CLASSES.inLounge} flex-row items-center`}>
        <HeadCountCell entry={entry} />
        <View className="flex-1 items-end">
          <Icon icon={ChevronRight} size={18} />
        </View>
      </View>
    </>
  );
}

function PhoneCells({ entry, now, isStale }: CellsProps) {
  const { t } = useTranslation('flights');
  const gate = entry.flight?.gate;
  return (
    <>
      <View className="min-w-14">
        <TimeCell entry={entry} now={now} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">
          {joinDetails(formatFlightNumber(entry.flightNo), entry.toAirport)}
        </Text>
        <Text variant="caption" color="muted">
          {gate ? t('gate', { gate }) : t('noGate')}
        </Text>
        <ChangeNote entry={entry} />
      </View>
      <View className="items-end gap-1.5">
        <FlightStatusBadge flight={isStale ? null : entry.flight} />
        <HeadCountCell entry={entry} />
      </View>
    </>
  );
}

export function FlightRow({ onPress, ...cellsProps }: CellsProps & { onPress: () => void }) {
  const { isTablet } = useLayout();
  return (
    <View className="border-b border-divider py-1">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={mergeClasses(
          'min-h-16 flex-row items-center gap-3 rounded-mark px-3 py-2 active:opacity-60',
          hasHighlight(cellsProps.entry) ? 'bg-accent-tint' : 'bg-transparent',
        )}
      >
        {isTablet ? <TabletCells {...cellsProps} /> : <PhoneCells {...cellsProps} />}
      </Pressable>
    </View>
  );
}

/** The headings of the columns of `TabletCells`. */
export function FlightColumnHeadings() {
  const { t } = useTranslation('flights');
  return (
    <View aria-hidden className="-mb-3 flex-row gap-3 border-b border-divider px-3 py-2">
      {COLUMNS.map((column) => (
        <Text key={column} variant="caption" color="muted" className={COLUMN_CLASSES[column]}>
          {t(`columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}
