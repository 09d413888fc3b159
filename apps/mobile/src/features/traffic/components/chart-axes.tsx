import { Pressable, View } from 'react-native';

import type { TrafficHour } from '@/shared/api';
import { Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';

import type { ChartScale } from '../lib/chart-scale';
import { useHourSummary } from '../lib/use-hour-summary';

const LABEL_WIDTH = 32;
const LABEL_HEIGHT = 18;
export const HOUR_AXIS_HEIGHT = 28;

/** Axis labels keep their size: the plot has no room for larger ones, and each hour is labelled. */
const LABEL_PROPS = { variant: 'caption', isTabular: true, allowFontScaling: false } as const;

export function CountAxis({ scale }: { scale: ChartScale }) {
  return (
    <View aria-hidden className="w-9">
      {scale.ticks.map((tick) => (
        <Text
          key={tick}
          {...LABEL_PROPS}
          color="muted"
          className="absolute -left-4 right-2.5 text-right"
          style={{ top: scale.getY(tick) - LABEL_HEIGHT / 2 }}
        >
          {tick}
        </Text>
      ))}
    </View>
  );
}

type HourColumnsProps = {
  hours: TrafficHour[];
  scale: ChartScale;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** One full-height touch target per hour, with the hour's label at its foot. */
export function HourColumns({ hours, scale, selectedIndex, onSelect }: HourColumnsProps) {
  const { formatTime } = useFormatters();
  const summarizeHour = useHourSummary();
  const labelInterval = Math.ceil(LABEL_WIDTH / scale.columnWidth);

  return (
    <View role="radiogroup" className="flex-1 flex-row">
      {hours.map((hour, index) => {
        const { headline, details } = summarizeHour(hour);
        const isSelected = index === selectedIndex;
        return (
          <Pressable
            key={hour.startsAt}
            role="radio"
            aria-label={joinDetails(headline, details)}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            className="flex-1 items-center justify-end rounded-lg active:bg-accent/10"
          >
            {index % labelInterval === 0 && (
              <Text
                {...LABEL_PROPS}
                color={isSelected ? 'ink' : 'muted'}
                weight={isSelected ? 'semibold' : 'regular'}
                className="text-center"
                style={{ minWidth: LABEL_WIDTH }}
              >
                {formatTime(hour.startsAt).slice(0, 2)}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
