import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { mergeClasses } from '@/shared/lib/merge-classes';
import { typography, useTheme } from '@/shared/theme';

import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps, getInputClasses } from './field-frame';
import { Icon } from './icon';
import { MAX_FONT_SCALE } from './text';

function useInputAppearance() {
  const { colors, colorScheme } = useTheme();
  // A line height would misplace the caret on iOS.
  const { fontFamily, fontSize } = typography.body;
  return {
    style: { fontFamily, fontSize, color: colors.ink },
    placeholderTextColor: colors.muted,
    cursorColor: colors.accent,
    keyboardAppearance: colorScheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}

export type TextInputProps = FieldFrameProps &
  Omit<NativeTextInputProps, 'style' | 'className'> & {
    trailing?: ReactNode;
    ref?: Ref<NativeTextInput>;
  };

export function TextInput({
  label,
  hint,
  error,
  className,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps) {
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={getInputClasses({ error, isFocused })}>
        <NativeTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={mergeClasses(
            'min-w-0 flex-1 self-stretch px-4 py-3 web:outline-none',
            inputProps.multiline && 'min-h-24',
          )}
          {...appearance}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

type SearchFieldProps = {
  value: string;
  onChange: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  maxLength?: number;
  className?: string;
};

export function SearchField({ value, onChange, className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const appearance = useInputAppearance();
  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-row items-center rounded-full bg-control pl-4',
        className,
      )}
    >
      <Icon icon={Search} size={18} />
      <NativeTextInput
        aria-label={inputProps.placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 self-stretch px-2.5 web:outline-none"
        {...appearance}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="ghost"
          label={t('controls.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
