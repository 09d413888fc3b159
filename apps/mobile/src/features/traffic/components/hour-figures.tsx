import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrafficHour } from '@/shared/api';
import { IconButton, Text } from '@/shared/components/ui';

import type { ChartScale } from '../lib/chart-scale';
import { useHourSummary } from '../lib/use-hour-summary';

const TOOLTIP_HEIGHT = 60;
const MIN_TOOLTIP_TOP = 4;

function HourFigures({ hour }: { hour: TrafficHour }) {
  const { headline, details } = useHourSummary()(hour);
  return (
    <>
      <Text variant="caption" weight="semibold" className="text-center">
        {headline}
      </Text>
      {details ? (
        <Text variant="caption" color="muted" className="text-center">
          {details}
        </Text>
      ) : null}
    </>
  );
}

type HourTooltipProps = { hour: TrafficHour; index: number; scale: ChartScale };

/** Floats above the hour's peak, on the side of the plot that has more room. */
export function HourTooltip({ hour, index, scale }: HourTooltipProps) {
  const x = scale.getX(index);
  const offset = scale.columnWidth / 2;
  const side = x < scale.width / 2 ? { left: x + offset } : { right: scale.width - x + offset };
  const top = Math.max(scale.getY(hour.peakOccupancy ?? 0) - TOOLTIP_HEIGHT, MIN_TOOLTIP_TOP);
  return (
    <View
      className="pointer-events-none absolute rounded-mark border border-divider bg-control px-4 py-2"
      style={{ ...side, top }}
    >
      <HourFigures hour={hour} />
    </View>
  );
}

type HourStepperProps = {
  hour: TrafficHour;
  index: number;
  hourCount: number;
  onSelect: (index: number) => void;
};

/** On a phone the columns are narrower than a finger, so buttons select an hour too. */
export function HourStepper({ hour, index, hourCount, onSelect }: HourStepperProps) {
  const { t } = useTranslation('traffic');
  return (
    <View className="flex-row items-center rounded-input bg-control py-1">
      <IconButton
        icon={ChevronLeft}
        label={t('hour.previous')}
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <View aria-live="polite" className="flex-1">
        <HourFigures hour={hour} />
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('hour.next')}
        isDisabled={index === hourCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}
