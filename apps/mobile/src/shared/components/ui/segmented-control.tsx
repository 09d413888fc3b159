import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { useLayout } from '@/shared/lib/use-layout';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';

const VARIANT_STYLES = {
  default: { track: 'bg-control', thumb: 'bg-surface', selectedColor: 'accent', color: 'muted' },
  overlay: { track: 'bg-white/15', thumb: 'bg-white', selectedColor: 'viewfinder', color: 'white' },
} as const;

type SegmentedControlProps<Value extends string> = {
  /** The accessible name of the control; it is not displayed. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `overlay` is for the dark viewfinder. */
  variant?: keyof typeof VARIANT_STYLES;
  className?: string;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'default',
  className,
}: SegmentedControlProps<Value>) {
  const styles = VARIANT_STYLES[variant];
  const { isTablet } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row rounded-full p-1', styles.track, className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? styles.selectedColor : styles.color;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-10 shrink grow flex-row items-center justify-center gap-2 rounded-full active:opacity-60',
              isTablet ? 'px-4' : 'px-2',
              isSelected ? styles.thumb : 'bg-transparent',
            )}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={18} />}
            <Text variant="label" color={color} numberOfLines={1} className="shrink">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
