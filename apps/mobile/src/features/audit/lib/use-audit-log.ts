import { fromZonedTime } from 'date-fns-tz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { useTimeZone, useToday } from '@/features/lounges/lib/use-today';
import {
  type AuditAction,
  type AuditEntity,
  type AuditEntry,
  useListUsersQuery,
} from '@/shared/api';
import type { DayRange, FilterProps } from '@/shared/components/filters';
import { useLayout } from '@/shared/lib/use-layout';
import { useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { useListAuditPagesInfiniteQuery } from './audit-api';

type AuditFilters = DayRange & { entity?: AuditEntity; action?: AuditAction; userId?: string };

function toOptions(labelsByValue: Record<string, string>) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function useAuditLog() {
  const { t } = useTranslation('audit');
  const timeZone = useTimeZone();
  const today = useToday();
  const { isWide } = useLayout();
  const [filters, setFilters] = useState<AuditFilters>({});
  const [chosenEntry, setChosenEntry] = useState<AuditEntry | null>(null);
  const { data: users = [] } = useListUsersQuery();

  const { fromDay, toDay, ...choices } = filters;
  const getDayStart = (day: string) => fromZonedTime(`${day}T00:00`, timeZone).toISOString();
  const query = useListAuditPagesInfiniteQuery({
    ...choices,
    since: fromDay && getDayStart(fromDay),
    until: toDay && getDayStart(addDays(toDay, 1)),
  });
  useRefetchOnReturn(query.refetch);

  function changeFilters(nextFilters: AuditFilters) {
    setFilters(nextFilters);
    setChosenEntry(null);
  }

  const entityLabels: Record<AuditEntity, string> = t('entities', { returnObjects: true });
  const actionLabels: Record<AuditAction, string> = t('actions', { returnObjects: true });
  const userOptions = users.map(({ id, name }) => ({ value: id, label: name }));
  const filterProps: FilterProps<AuditFilters> = {
    filters,
    today,
    onChange: changeFilters,
    choices: [
      { name: 'entity', label: t('entity'), control: 'select', options: toOptions(entityLabels) },
      { name: 'action', label: t('action'), control: 'select', options: toOptions(actionLabels) },
      { name: 'userId', label: t('user'), control: 'select', options: userOptions },
    ],
  };
  const selectedEntry = chosenEntry ?? (isWide ? query.currentData?.pages[0]?.items[0] : null);
  return { query, filterProps, selectedEntry, setChosenEntry };
}
