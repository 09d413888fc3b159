import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { type ColorName, useColors } from '@/shared/theme';

import { type Tone, TONE_STYLES } from './tone';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'muted', size = 20, strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number; className?: string };

export function IconTile({ icon, tone = 'accent', size = 40, className }: IconTileProps) {
  const { background, color } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses('items-center justify-center', background, className)}
      style={{ width: size, height: size, borderRadius: size * 0.35 }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
