import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import {
  ChipGroup,
  DateInput,
  type DateInputProps,
  FieldFrame,
  MultiChipGroup,
  type Option,
  Select,
  type SelectProps,
  Stepper,
  type StepperProps,
  TimeInput,
  type TimeInputProps,
} from '@/shared/components/ui';

import type { FieldProps, InputOptions } from './types';

/** `Value` is the type that the input edits; the form's schema validates it. */
function useFieldBinding<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as Value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputOptions<SelectProps<string>>) {
  return (
    <Select<string> {...inputProps} {...useFieldBinding<string, Values, Output>(control, name)} />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputOptions<DateInputProps>) {
  return <DateInput {...inputProps} {...useFieldBinding<string, Values, Output>(control, name)} />;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputOptions<TimeInputProps>) {
  return <TimeInput {...inputProps} {...useFieldBinding<string, Values, Output>(control, name)} />;
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & InputOptions<StepperProps>) {
  return <Stepper {...inputProps} {...useFieldBinding<number, Values, Output>(control, name)} />;
}

type ChipsFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option[];
  isDisabled?: boolean;
};

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  className,
  ...groupProps
}: ChipsFieldProps<Values, Output>) {
  const { value, onChange, error } = useFieldBinding<string, Values, Output>(control, name);
  return (
    <FieldFrame label={groupProps.label} hint={hint} error={error} className={className}>
      <ChipGroup<string> {...groupProps} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function MultiChipsField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  className,
  ...groupProps
}: ChipsFieldProps<Values, Output>) {
  const { value, onChange, error } = useFieldBinding<string[], Values, Output>(control, name);
  return (
    <FieldFrame label={groupProps.label} hint={hint} error={error} className={className}>
      <MultiChipGroup<string> {...groupProps} values={value} onChange={onChange} />
    </FieldFrame>
  );
}
