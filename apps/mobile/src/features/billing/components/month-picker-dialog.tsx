import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Dialog, IconButton, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { getYear, listMonths } from '../lib/months';

type MonthPickerDialogProps = {
  value: string;
  latestMonth: string;
  onChange: (month: string) => void;
  onClose: () => void;
};

export function MonthPickerDialog({
  value,
  latestMonth,
  onChange,
  onClose,
}: MonthPickerDialogProps) {
  const { t } = useTranslation('billing');
  const { formatMonth, formatMonthName } = useFormatters();
  const [year, setYear] = useState(getYear(value));

  function chooseMonth(month: string) {
    onChange(month);
    onClose();
  }

  return (
    <Dialog isVisible title={t('month.pickerTitle')} size="small" onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('month.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text aria-live="polite" variant="section" isTabular>
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('month.nextYear')}
          isDisabled={year >= getYear(latestMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('month.pickerTitle')}
        className="flex-row flex-wrap gap-2"
      >
        {listMonths(year).map((month) => (
          <Chip
            key={month}
            role="radio"
            label={formatMonthName(month)}
            accessibilityLabel={formatMonth(month)}
            isSelected={month === value}
            isDisabled={month > latestMonth}
            onPress={() => chooseMonth(month)}
            className="w-[30%] grow px-2"
          />
        ))}
      </View>
    </Dialog>
  );
}
