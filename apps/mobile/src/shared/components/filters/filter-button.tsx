import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, IconButton } from '@/shared/components/ui';

import { hasFilters } from './active-filters';
import { FilterDialog } from './filter-dialog';
import type { DayRange, FilterProps } from './types';

export function FilterButton<Filters extends DayRange>({
  isInHeader = false,
  ...filterProps
}: FilterProps<Filters> & { isInHeader?: boolean }) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = isInHeader ? HeaderAction : IconButton;
  return (
    <>
      <Trigger
        icon={SlidersHorizontal}
        label={t('filters.title')}
        variant={hasFilters(filterProps.filters) ? 'tonal' : 'neutral'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterDialog {...filterProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
