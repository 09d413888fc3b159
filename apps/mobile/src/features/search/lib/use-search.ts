import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/lounges/lib/use-today';
import { useListSearchAgentsQuery, type Verdict } from '@/shared/api';
import type { DayRange, FilterChoice, FilterProps } from '@/shared/components/filters';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { selectAssignedLounges, useAppSelector } from '@/store';

import { useSearchPagesInfiniteQuery } from './search-api';

const TYPING_DELAY_MS = 250;
const VERDICTS: Verdict[] = ['admitted', 'overridden', 'refused'];

type SearchFilters = DayRange & { loungeId?: string; verdict?: Verdict; agentId?: string };

function toOptions(records: { id: string; name: string }[]) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function useSearch() {
  const { t } = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const params = { ...filters, query: useDebouncedValue(text.trim(), TYPING_DELAY_MS) };
  const query = useSearchPagesInfiniteQuery(params);
  useRefetchOnReturn(query.refetch);
  // The previous search stays listed while the next one loads, but not after it fails.
  const listedPages = (query.isError ? query.currentData : query.data)?.pages;
  const listedResults = listedPages?.flatMap((page) => page.items);

  const today = useToday();
  const lounges = useAppSelector(selectAssignedLounges).filter((lounge) => lounge.lat !== null);
  const { data: agents = [] } = useListSearchAgentsQuery();
  const verdicts = VERDICTS.map((value) => ({ value, label: t(`common:verdicts.${value}`) }));
  const choices: FilterChoice<SearchFilters>[] = [
    { name: 'verdict', label: t('filters.verdict'), control: 'chips', options: verdicts },
    {
      name: 'loungeId',
      label: t('filters.lounge'),
      control: 'select',
      options: toOptions(lounges),
    },
    { name: 'agentId', label: t('filters.agent'), control: 'select', options: toOptions(agents) },
  ];
  const filterProps: FilterProps<SearchFilters> = { filters, choices, today, onChange: setFilters };

  return { text, setText, params, query, listedResults, filterProps };
}
