import { useTranslation } from 'react-i18next';

import { OptionDialog, PeriodSwitcher } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { addMonths } from '../lib/months';
import type { MonthSelection } from '../lib/use-month-selection';

const LISTED_MONTH_COUNT = 36;

export function MonthSwitcher({
  month,
  latestMonth,
  selectMonth,
  isPickerOpen,
  setIsPickerOpen,
}: MonthSelection) {
  const { t } = useTranslation('billing');
  const { formatMonth } = useFormatters();
  const months = Array.from({ length: LISTED_MONTH_COUNT }, (_, age) =>
    addMonths(latestMonth, -age),
  );

  return (
    <PeriodSwitcher
      label={formatMonth(month)}
      accessibilityLabels={t('month', { returnObjects: true, month: formatMonth(month) })}
      isLatest={month >= latestMonth}
      onStep={(offset) => selectMonth(addMonths(month, offset))}
      onChoose={() => setIsPickerOpen(true)}
    >
      <OptionDialog
        isVisible={isPickerOpen}
        title={t('month.pickerTitle')}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={selectMonth}
        onClose={() => setIsPickerOpen(false)}
      />
    </PeriodSwitcher>
  );
}
