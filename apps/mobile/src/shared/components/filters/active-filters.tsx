import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import type { DayRange, FilterProps } from './types';

export function hasFilters(filters: object): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

function useDayRangeLabel({ fromDay, toDay }: DayRange): string | undefined {
  const { t } = useTranslation('common');
  const { formatDay } = useFormatters();
  if (!fromDay) return toDay && t('filters.until', { day: formatDay(toDay) });
  if (!toDay) return t('filters.since', { day: formatDay(fromDay) });
  if (fromDay === toDay) return formatDay(fromDay);
  const isOneYear = fromDay.slice(0, 4) === toDay.slice(0, 4);
  return `${formatDay(fromDay, isOneYear ? 'short' : 'medium')} – ${formatDay(toDay)}`;
}

/** One chip per applied filter; pressing it removes the filter. */
export function ActiveFilters<Filters extends DayRange>({
  filters,
  choices,
  onChange,
}: FilterProps<Filters>) {
  const { t } = useTranslation('common');
  const dayRangeLabel = useDayRangeLabel(filters);
  if (!hasFilters(filters)) return null;

  const chips = [
    { label: dayRangeLabel, removal: { fromDay: undefined, toDay: undefined } },
    ...choices.map(({ name, options }) => ({
      label: options.find((option) => option.value === filters[name])?.label,
      removal: { [name]: undefined },
    })),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      {chips.map(({ label, removal }, index) =>
        label ? (
          <Chip
            key={index}
            isSelected
            icon={X}
            label={label}
            accessibilityLabel={t('filters.remove', { label })}
            onPress={() => onChange({ ...filters, ...removal })}
          />
        ) : null,
      )}
    </ScrollView>
  );
}
