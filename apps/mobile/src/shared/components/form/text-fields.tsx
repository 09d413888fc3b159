import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextInput, type TextInputProps } from '@/shared/components/ui';

import type { FieldProps, InputOptions } from './types';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  InputOptions<Omit<TextInputProps, 'ref'>>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextInput
          {...inputProps}
          ref={field.ref}
          value={field.value ?? ''}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: TextFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('common');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="ghost"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'controls.hidePassword' : 'controls.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
