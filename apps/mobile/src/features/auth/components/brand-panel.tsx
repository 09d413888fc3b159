import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/shared/theme';

const SHAPES = {
  column: {
    style: { margin: 16, width: '42%' },
    viewBox: '0 0 500 800',
    archRadii: [290, 240, 190],
  },
  banner: { style: { height: 380 }, viewBox: '-290 190 1080 510', archRadii: [460, 340, 230] },
} as const;
const WINDOW_RADIUS = 140;
const AIRPLANE_PATH =
  'M0-28q4 2 4 10v10L28 7v5L4 5v13l8 6v4L0 25l-12 3v-4l8-6V5l-24 7V7L-4-8v-10q0-8 4-10Z';

function getArchPath(radius: number): string {
  return `M${250 - radius} 800V380a${radius} ${radius} 0 0 1 ${2 * radius} 0V800Z`;
}

/** The logo's arch as a lounge window, with a departure at sunset. */
export function BrandPanel({ shape }: { shape: keyof typeof SHAPES }) {
  const { style, viewBox, archRadii } = SHAPES[shape];
  const { brand, white, gold, scanLine, viewfinder } = useColors();
  return (
    <View aria-hidden className="overflow-hidden rounded-sheet bg-brand" style={style}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={viewfinder} />
            <Stop offset={0.42} stopColor={brand} />
            <Stop offset={0.72} stopColor={scanLine} />
          </LinearGradient>
        </Defs>
        {archRadii.map((radius) => (
          <Path key={radius} d={getArchPath(radius)} fill={white} opacity={0.07} />
        ))}
        <Path d={getArchPath(WINDOW_RADIUS)} fill="url(#sky)" />
        <Circle cx={250} cy={612} r={58} fill={gold} />
        <Rect x={110} y={630} width={280} height={170} fill={viewfinder} />
        <Path d="M236 630h28l96 170H140Z" fill={white} opacity={0.08} />
        <Path d="M250 644v156" stroke={gold} strokeWidth={3} strokeDasharray="18 16" />
        <Path d="M128 500q70-22 122-76" stroke={white} strokeWidth={2} opacity={0.4} fill="none" />
        <Path d={AIRPLANE_PATH} fill={white} transform="translate(274 398) rotate(42)" />
      </Svg>
    </View>
  );
}
