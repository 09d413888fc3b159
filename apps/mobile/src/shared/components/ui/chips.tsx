import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  className?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon,
  role = 'button',
  accessibilityLabel,
  className,
}: ChipProps) {
  const color = isSelected ? 'accent' : 'ink';
  const leadingIcon = icon ?? (isSelected ? Check : undefined);
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-60',
        isSelected ? 'border-accent-tint bg-accent-tint' : 'border-divider bg-surface',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {leadingIcon && <Icon icon={leadingIcon} color={color} size={16} />}
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

type GroupProps<Value extends string> = {
  /** The accessible name of the group; it is not displayed. */
  label: string;
  options: readonly Option<Value>[];
  isDisabled?: boolean;
  className?: string;
};

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  className,
}: GroupProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row flex-wrap gap-2', className)}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function MultiChipGroup<Value extends string>({
  label,
  options,
  values,
  onChange,
  isDisabled,
  className,
}: GroupProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter((item) => item !== value) : [...values, value]);

  return (
    <View
      role="group"
      aria-label={label}
      className={mergeClasses('flex-row flex-wrap gap-2', className)}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          isDisabled={isDisabled}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}
