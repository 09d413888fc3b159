import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tone';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon; className?: string };

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { background, color } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        background,
        className,
      )}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
