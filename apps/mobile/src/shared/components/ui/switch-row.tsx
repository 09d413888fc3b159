import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { LabelWithHint } from './rows';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  className?: string;
};

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange, isDisabled, className }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={mergeClasses(
        'min-h-16 flex-row items-center gap-4 py-2.5 active:opacity-70',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <LabelWithHint label={label} hint={hint} />
      <View
        className={mergeClasses(
          'h-8 w-[52px] justify-center rounded-full px-1',
          value ? 'items-end bg-brand' : 'items-start bg-muted/50',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
