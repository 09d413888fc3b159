import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';

import { IconButton } from './button';
import { FieldError, type FieldFrameProps } from './field-frame';
import { LabelWithHint } from './rows';
import { Text } from './text';

export type StepperProps = FieldFrameProps & {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  isDisabled?: boolean;
};

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 0,
  max = Infinity,
  isDisabled = false,
  className,
}: StepperProps) {
  const { t } = useTranslation('common');
  return (
    <View className={mergeClasses('gap-1 py-2.5', className)}>
      <View className="flex-row items-center">
        <LabelWithHint label={label} hint={hint} />
        <IconButton
          icon={Minus}
          label={t('controls.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text
          aria-live="polite"
          variant="section"
          color={error ? 'danger' : 'ink'}
          isTabular
          className="min-w-12 text-center"
        >
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('controls.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
