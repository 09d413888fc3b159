import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrafficReport } from '@/shared/api';
import { Card, Section, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { createChartScale, findPeakIndex, trimEmptyHours } from '../lib/chart-scale';
import { CountAxis, HOUR_AXIS_HEIGHT, HourColumns } from './chart-axes';
import { ChartGraphics } from './chart-graphics';
import { HourStepper, HourTooltip } from './hour-figures';

const PLOT_HEIGHTS = { tablet: 264, phone: 180 };
const CAPACITY_LABEL_OFFSET = 20;

function Legend() {
  const { t } = useTranslation('traffic');
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <View className="h-2 w-2 rounded-sm bg-accent" />
      <Text variant="caption" color="muted" className="mr-2.5">
        {t('admissions')}
      </Text>
      <View className="h-[3px] w-3 rounded-full bg-success" />
      <Text variant="caption" color="muted">
        {t('peakOccupancy')}
      </Text>
    </View>
  );
}

export function HourlyChart({ report }: { report: TrafficReport }) {
  const { t } = useTranslation('traffic');
  const { isTablet } = useLayout();
  const [width, setWidth] = useState(0);
  const [selectedStart, setSelectedStart] = useState<string>();

  const hours = trimEmptyHours(report.hours);
  const chosenIndex = hours.findIndex((hour) => hour.startsAt === selectedStart);
  const index = chosenIndex === -1 ? findPeakIndex(hours) : chosenIndex;
  const hour = hours[index];
  const height = isTablet ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  const scale = createChartScale(hours, report.capacity, { width, height });
  const selectHour = (nextIndex: number) => setSelectedStart(hours[nextIndex]?.startsAt);

  return (
    <Card className="gap-3">
      <Section title={t('byHour')} action={isTablet && <Legend />}>
        {!isTablet && <Legend />}
        <View className="mt-7 flex-row" style={{ height: height + HOUR_AXIS_HEIGHT }}>
          <CountAxis scale={scale} />
          <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <ChartGraphics
              hours={hours}
              capacity={report.capacity}
              scale={scale}
              selectedIndex={index}
            />
            <Text
              variant="caption"
              color="danger"
              allowFontScaling={false}
              className="absolute right-0"
              style={{ top: scale.getY(report.capacity) - CAPACITY_LABEL_OFFSET }}
            >
              {t('capacity', { capacity: report.capacity })}
            </Text>
            <HourColumns hours={hours} scale={scale} selectedIndex={index} onSelect={selectHour} />
            {isTablet && hour && <HourTooltip hour={hour} index={index} scale={scale} />}
          </View>
        </View>
      </Section>
      {!isTablet && hour && (
        <HourStepper hour={hour} index={index} hourCount={hours.length} onSelect={selectHour} />
      )}
    </Card>
  );
}
