import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** `Output` is the type of the submitted values, which differs when the schema transforms them. */
export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
};

/** The props of an input without those that the form supplies. */
export type InputOptions<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;
