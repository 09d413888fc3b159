import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, OptionDialog } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { addMonths } from '../lib/months';
import type { MonthSelection } from '../lib/use-month-selection';

const LISTED_MONTH_COUNT = 36;

export function MonthSwitcher({ month, latestMonth, selectMonth }: MonthSelection) {
  const { t } = useTranslation('billing');
  const { formatMonth } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const months = Array.from({ length: LISTED_MONTH_COUNT }, (_, age) =>
    addMonths(latestMonth, -age),
  );

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t('month.previous')}
        onPress={() => selectMonth(addMonths(month, -1))}
      />
      <Button
        variant="neutral"
        icon={CalendarIcon}
        label={formatMonth(month)}
        accessibilityLabel={t('month.choose', { month: formatMonth(month) })}
        onPress={() => setIsPickerOpen(true)}
        className="min-w-48 shrink grow"
      />
      <IconButton
        icon={ChevronRight}
        label={t('month.next')}
        isDisabled={month >= latestMonth}
        onPress={() => selectMonth(addMonths(month, 1))}
      />
      <OptionDialog
        isVisible={isPickerOpen}
        title={t('month.pickerTitle')}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={selectMonth}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
