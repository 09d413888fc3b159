import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import { usePickerLocale } from '@/shared/i18n/use-picker-locale';

import { type PickerFieldProps, PickerInput } from './picker-input';

export type TimeInputProps = PickerFieldProps & {
  /** `HH:mm`, or empty for no time. */
  value: string;
  onChange: (time: string) => void;
  isClearable?: boolean;
};

function toClockTime(hours: number, minutes: number): string {
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function TimeInput({ value, onChange, isClearable, ...fieldProps }: TimeInputProps) {
  const { t } = useTranslation('common');
  const locale = usePickerLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = (value || '12:00').split(':').map(Number);

  return (
    <>
      <PickerInput
        {...fieldProps}
        icon={Clock}
        valueText={value}
        onOpen={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          defaultInputType="keyboard"
          locale={locale}
          label={fieldProps.label}
          cancelLabel={t('actions.cancel')}
          confirmLabel={t('actions.done')}
          hours={hours}
          minutes={minutes}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            onChange(toClockTime(time.hours, time.minutes));
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
