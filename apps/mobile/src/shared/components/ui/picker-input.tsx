import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps, getInputClasses } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';

export type PickerFieldProps = FieldFrameProps & { placeholder?: string; isDisabled?: boolean };

type PickerInputProps = PickerFieldProps & {
  valueText: string | undefined;
  icon: LucideIcon;
  onOpen: () => void;
  onClear?: () => void;
};

/** Looks like a text input and opens a picker. */
export function PickerInput({
  valueText,
  placeholder,
  icon,
  isDisabled,
  onOpen,
  onClear,
  ...frameProps
}: PickerInputProps) {
  const { t } = useTranslation('common');
  const { label, hint, error } = frameProps;
  const canClear = onClear && valueText && !isDisabled;

  return (
    <FieldFrame {...frameProps}>
      <View className={mergeClasses(getInputClasses({ error }), isDisabled && 'bg-control')}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityValue={{ text: valueText }}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          className="flex-1 flex-row items-center gap-2 self-stretch px-4 active:opacity-60"
        >
          <Text color={valueText ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {valueText || (placeholder ?? t('controls.choose'))}
          </Text>
          {!canClear && !isDisabled && <Icon icon={icon} size={18} />}
        </Pressable>
        {canClear ? (
          <IconButton
            icon={X}
            variant="ghost"
            label={t('controls.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
