import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { addMonths } from '../lib/months';
import type { MonthSelection } from '../lib/use-month-selection';
import { MonthPickerDialog } from './month-picker-dialog';

export function MonthSwitcher({
  month,
  latestMonth,
  selectMonth,
  isPickerOpen,
  setIsPickerOpen,
}: MonthSelection) {
  const { t } = useTranslation('billing');
  const { formatMonth } = useFormatters();

  return (
    <PeriodSwitcher
      label={formatMonth(month)}
      accessibilityLabels={t('month', { returnObjects: true, month: formatMonth(month) })}
      isLatest={month >= latestMonth}
      onStep={(offset) => selectMonth(addMonths(month, offset))}
      onChoose={() => setIsPickerOpen(true)}
    >
      {isPickerOpen && (
        <MonthPickerDialog
          value={month}
          latestMonth={latestMonth}
          onChange={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PeriodSwitcher>
  );
}
