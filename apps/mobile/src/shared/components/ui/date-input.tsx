import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';

import { useFormatters } from '@/shared/i18n';
import { usePickerLocale } from '@/shared/i18n/use-picker-locale';

import { Dialog } from './dialog';
import { type PickerFieldProps, PickerInput } from './picker-input';

/** Days are `YYYY-MM-DD`; an empty `value` means no day. */
type DayChoiceProps = {
  value: string;
  onChange: (day: string) => void;
  minDay?: string;
  maxDay?: string;
};

/** The calendar works with dates at midnight in the device's time zone. */
function toLocalDate(day: string | undefined): Date | undefined {
  return day ? parseISO(day) : undefined;
}

type DatePickerDialogProps = DayChoiceProps & {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
};

export function DatePickerDialog({
  isVisible,
  title,
  value,
  minDay,
  maxDay,
  onChange,
  onClose,
}: DatePickerDialogProps) {
  const { t } = useTranslation('common');
  const locale = usePickerLocale();
  const paperTheme = useTheme();
  // The calendar draws its month title in `titleSmall` and `onSurfaceVariant`, at 70% opacity.
  const calendarTheme = {
    ...paperTheme,
    colors: { ...paperTheme.colors, onSurfaceVariant: paperTheme.colors.onSurface },
    fonts: { ...paperTheme.fonts, titleSmall: paperTheme.fonts.titleMedium },
  };
  return (
    <Dialog
      isVisible={isVisible}
      title={title ?? t('controls.chooseDate')}
      size="small"
      onClose={onClose}
    >
      <View className="-mx-3 h-[420px]">
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={locale}
            startWeekOnMonday
            startYear={2000}
            endYear={2100}
            date={toLocalDate(value)}
            validRange={{ startDate: toLocalDate(minDay), endDate: toLocalDate(maxDay) }}
            onChange={({ date }) => {
              if (date) onChange(lightFormat(date, 'yyyy-MM-dd'));
              onClose();
            }}
          />
        </ThemeProvider>
      </View>
    </Dialog>
  );
}

export type DateInputProps = PickerFieldProps & DayChoiceProps & { isClearable?: boolean };

export function DateInput({
  value,
  onChange,
  minDay,
  maxDay,
  isClearable,
  ...fieldProps
}: DateInputProps) {
  const { formatDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        {...fieldProps}
        icon={CalendarIcon}
        valueText={value ? formatDay(value) : undefined}
        onOpen={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      <DatePickerDialog
        isVisible={isOpen}
        title={fieldProps.label}
        value={value}
        minDay={minDay}
        maxDay={maxDay}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
