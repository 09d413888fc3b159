import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CABIN_PRESETS, getCabinClass } from '@/domain/cabins';
import { ChipGroup, FieldFrame, Select, TextInput } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import type { ManualEntryValues } from '../lib/manual-entry-values';

const USUAL_LETTERS = [...Object.values(CABIN_PRESETS).flatMap((letters) => letters[0] ?? []), 'Y'];

/** Choosing a cabin enters its usual letter; the rules compare the letter itself. */
export function CabinFields({ control }: { control: Control<ManualEntryValues> }) {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'cabin' });
  const cabinClass = value && getCabinClass(value.toUpperCase());
  const frameProps = {
    label: t('manualEntry.cabin'),
    error: fieldState.error?.message,
    className: 'flex-1',
  };
  const choiceProps = {
    options: USUAL_LETTERS.map((letter) => ({
      value: letter,
      label: t(`cabins.${getCabinClass(letter)}`),
    })),
    value: USUAL_LETTERS.find((letter) => getCabinClass(letter) === cabinClass),
    onChange,
  };

  return (
    <View className="flex-row gap-4">
      {isTablet ? (
        <FieldFrame {...frameProps}>
          <ChipGroup label={frameProps.label} {...choiceProps} />
        </FieldFrame>
      ) : (
        <Select {...frameProps} {...choiceProps} />
      )}
      <TextInput
        ref={ref}
        label={t('manualEntry.cabinLetter')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        maxLength={1}
        autoCapitalize="characters"
        autoCorrect={false}
        className="w-32"
      />
    </View>
  );
}
