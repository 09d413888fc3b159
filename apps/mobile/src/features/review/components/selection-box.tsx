import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';

type SelectionBoxProps = {
  label: string;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function SelectionBox({ label, isChecked, isDisabled, onPress }: SelectionBoxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-25',
      )}
    >
      <View
        className={mergeClasses(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          isChecked ? 'border-accent bg-accent' : 'border-muted',
        )}
      >
        {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
      </View>
    </Pressable>
  );
}
