import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { DatePickerDialog, PeriodSwitcher } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

type DaySwitcherProps = {
  day: string;
  today: string;
  onChange: (day: string) => void;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
};

export function DaySwitcher({
  day,
  today,
  onChange,
  isPickerOpen,
  setIsPickerOpen,
}: DaySwitcherProps) {
  const { t } = useTranslation('traffic');
  const { formatDay } = useFormatters();
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const dayLabel = formatDay(day, isThisYear ? 'weekday' : 'medium');

  return (
    <PeriodSwitcher
      label={dayLabel}
      accessibilityLabels={t('day', { returnObjects: true, day: dayLabel })}
      isLatest={day >= today}
      onStep={(offset) => onChange(addDays(day, offset))}
      onChoose={() => setIsPickerOpen(true)}
    >
      <DatePickerDialog
        isVisible={isPickerOpen}
        value={day}
        maxDay={today}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </PeriodSwitcher>
  );
}
