import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/shared/components/ui';
import type { LocationFix } from '@/shared/platform';
import { useColors } from '@/shared/theme';

import { isAccurateFix, MAX_ACCURACY_METERS } from '../lib/use-location-fix';

const VIEW_BOX_SIZE = 200;
const CENTER = VIEW_BOX_SIZE / 2;
const OUTER_RADIUS = CENTER - 1;
const LIMIT_RADIUS = 66;
const PIN_RADIUS = 28;

/** The filled circle is the fix's uncertainty; it must fit inside the dashed limit. */
export function AccuracyDiagram({ fix, size }: { fix: LocationFix | null; size: number }) {
  const colors = useColors();
  const tone = isAccurateFix(fix) ? 'success' : 'warning';
  const accuracyRatio = (fix?.accuracy ?? Infinity) / MAX_ACCURACY_METERS;
  const radius = Math.min(PIN_RADIUS + (LIMIT_RADIUS - PIN_RADIUS) * accuracyRatio, OUTER_RADIUS);
  const center = { cx: CENTER, cy: CENTER };

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle {...center} r={OUTER_RADIUS} fill={colors.screen} stroke={colors.divider} />
        {fix && (
          <Circle {...center} r={radius} fill={colors[`${tone}Tint`]} stroke={colors[tone]} />
        )}
        <Circle
          {...center}
          r={LIMIT_RADIUS}
          fill="none"
          stroke={colors.muted}
          strokeDasharray="3 6"
        />
      </Svg>
      <View className="absolute">
        <Icon icon={MapPin} color={fix ? tone : 'muted'} size={size / 7} />
      </View>
    </View>
  );
}
