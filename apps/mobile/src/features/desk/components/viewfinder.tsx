import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type Action, Button, Icon, Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';
import { useColors } from '@/shared/theme';

const FRAME_SIZES = { tablet: { width: 380, height: 190 }, phone: { width: 240, height: 100 } };
const STROKE_WIDTH = 4;
const CORNER_RADIUS = 20;
const CORNER_ARM = 14;

/** The dark panel behind the camera preview and the reader's states. */
export function Viewfinder({ className, children }: PropsWithChildren<{ className?: string }>) {
  const { viewfinder, viewfinderGlow } = useColors();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View className={mergeClasses('overflow-hidden rounded-card bg-viewfinder', className)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="40%" r="75%">
              <Stop offset={0} stopColor={viewfinderGlow} />
              <Stop offset={1} stopColor={viewfinder} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function AimingFrame({ hint }: { hint: string }) {
  const { white, scanLine } = useColors();
  const { width, height } = FRAME_SIZES[useLayout().isTablet ? 'tablet' : 'phone'];
  const inset = STROKE_WIDTH / 2;
  const corner = `M${inset} ${inset + CORNER_RADIUS + CORNER_ARM} v${-CORNER_ARM} a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${CORNER_RADIUS} ${-CORNER_RADIUS} h${CORNER_ARM}`;
  const reflections = [
    'scale(1 1)',
    `translate(${width} 0) scale(-1 1)`,
    `translate(0 ${height}) scale(1 -1)`,
    `translate(${width} ${height}) scale(-1 -1)`,
  ];
  return (
    <View className="grow items-center justify-center gap-3 px-3 pb-5 pt-4">
      <View aria-hidden>
        <Svg width={width} height={height} fill="none" strokeLinecap="round">
          {reflections.map((transform) => (
            <Path
              key={transform}
              d={corner}
              transform={transform}
              stroke={white}
              strokeWidth={STROKE_WIDTH}
            />
          ))}
          <Path d={`M24 ${height / 2} H${width - 24}`} stroke={scanLine} strokeWidth={3} />
        </Svg>
      </View>
      <View className="rounded-full bg-viewfinder/70 px-3 py-1">
        <Text color="white" className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

type ViewfinderMessageProps = { icon: LucideIcon; title: string; message: string; action?: Action };

export function ViewfinderMessage({ icon, title, message, action }: ViewfinderMessageProps) {
  const { isTablet } = useLayout();
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-5">
      <View className={mergeClasses('mb-2 rounded-full bg-white/10', isTablet ? 'p-6' : 'p-3')}>
        <Icon icon={icon} color="scanLine" size={isTablet ? 48 : 28} strokeWidth={1.75} />
      </View>
      <Text variant="section" color="white" className="text-center">
        {title}
      </Text>
      <Text color="white" className="max-w-sm text-center opacity-80">
        {message}
      </Text>
      {action && <Button variant="overlay" className="mt-3" {...action} />}
    </View>
  );
}

export function ViewfinderToolbar({
  leading,
  children,
}: PropsWithChildren<{ leading?: ReactNode }>) {
  return (
    <View className="flex-row items-center gap-2 px-4 pt-4">
      <View className="flex-1 flex-row">{leading}</View>
      {children}
    </View>
  );
}
