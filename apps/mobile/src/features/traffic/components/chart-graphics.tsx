import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Polyline } from 'react-native-svg';

import type { TrafficHour } from '@/shared/api';
import { useColors } from '@/shared/theme';

import type { ChartScale } from '../lib/chart-scale';

const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 7;
const MARKER_RADIUS = 6;
/** The canvas exceeds the plot by this much on each side, so that the marker is never clipped. */
const OVERFLOW = 10;

/** Returns the outline of a bar whose top corners are rounded. */
function buildBarPath(scale: ChartScale, hourIndex: number, count: number): string {
  const width = scale.columnWidth * BAR_WIDTH_RATIO;
  const left = scale.getX(hourIndex) - width / 2;
  const top = scale.getY(count);
  const radius = Math.min(BAR_RADIUS, width / 3, scale.height - top);
  return [
    `M${left},${scale.height} V${top + radius} q0,${-radius} ${radius},${-radius}`,
    `h${width - 2 * radius} q${radius},0 ${radius},${radius} V${scale.height} Z`,
  ].join(' ');
}

type ChartGraphicsProps = {
  hours: TrafficHour[];
  capacity: number;
  scale: ChartScale;
  selectedIndex: number;
};

export function ChartGraphics({ hours, capacity, scale, selectedIndex }: ChartGraphicsProps) {
  const colors = useColors();
  const peakPoints = hours.flatMap(({ peakOccupancy }, index) =>
    peakOccupancy === null ? [] : { x: scale.getX(index), y: scale.getY(peakOccupancy) },
  );
  const selectedPoint = peakPoints[selectedIndex];
  const getLineProps = (count: number) => ({
    x1: 0,
    x2: scale.width,
    y1: scale.getY(count),
    y2: scale.getY(count),
  });

  return (
    <View aria-hidden className="absolute" style={{ left: -OVERFLOW, top: -OVERFLOW }}>
      <Svg width={scale.width + 2 * OVERFLOW} height={scale.height + 2 * OVERFLOW}>
        <G transform={`translate(${OVERFLOW} ${OVERFLOW})`}>
          {scale.ticks.map((tick) => (
            <Line key={tick} {...getLineProps(tick)} stroke={colors.divider} />
          ))}
          <Line {...getLineProps(capacity)} stroke={colors.danger} strokeDasharray="5 6" />
          {hours.map((hour, index) => (
            <Path
              key={hour.startsAt}
              d={buildBarPath(scale, index, hour.admissionCount)}
              fill={colors.accent}
              fillOpacity={index === selectedIndex ? 1 : 0.5}
            />
          ))}
          <Polyline
            points={peakPoints.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.success}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {selectedPoint && (
            <Circle
              cx={selectedPoint.x}
              cy={selectedPoint.y}
              r={MARKER_RADIUS}
              fill={colors.success}
              stroke={colors.surface}
              strokeWidth={2.5}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}
