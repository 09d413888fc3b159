import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/shared/components/ui';
import { type ColorName, useColors } from '@/shared/theme';

/** Three quarters of a circle of radius 45, open at the bottom, in a view box of 100. */
const ARC = 'M18.18 81.82 A45 45 0 1 1 81.82 81.82';
const ARC_LENGTH = 45 * 1.5 * Math.PI;

type OccupancyGaugeProps = { occupied: number; capacity: number; color: ColorName; size: number };

export function OccupancyGauge({ occupied, capacity, color, size }: OccupancyGaugeProps) {
  const { t } = useTranslation('desk');
  const colors = useColors();
  const filledLength = Math.min(1, occupied / capacity) * ARC_LENGTH;
  return (
    <View
      accessible
      role="img"
      aria-label={t('occupancy.label', { occupied, capacity })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg viewBox="0 0 100 100" fill="none" strokeWidth={10} strokeLinecap="round">
          <Path d={ARC} stroke={colors.divider} strokeOpacity={0.6} />
          {occupied > 0 && (
            <Path d={ARC} stroke={colors[color]} strokeDasharray={[filledLength, 2 * ARC_LENGTH]} />
          )}
        </Svg>
      </View>
      <Text variant={size > 100 ? 'display' : 'title'} weight="bold" allowFontScaling={false}>
        {occupied}
      </Text>
      <Text variant="caption" color="muted" allowFontScaling={false} className="-mt-1">
        {t('occupancy.of', { capacity })}
      </Text>
    </View>
  );
}
