import { fromZonedTime } from 'date-fns-tz';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '@/domain/local-time';
import { type AuditAction, type AuditEntity, useListUsersQuery } from '@/shared/api';
import type { DayRange, FilterProps } from '@/shared/components/filters';
import { useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { selectLounge, useAppSelector, useNow } from '@/store';

import { useListAuditPagesInfiniteQuery } from './audit-api';

type AuditFilters = DayRange & { entity?: AuditEntity; action?: AuditAction; userId?: string };

function toOptions(labelsByValue: Record<string, string>) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** Times and days are those of the selected lounge, or of the device while none is selected. */
function useLogTimeZone(): string {
  const [calendar] = useCalendars();
  return useAppSelector(selectLounge)?.timezone ?? calendar.timeZone ?? 'UTC';
}

export function useAuditLog() {
  const { t } = useTranslation('audit');
  const timeZone = useLogTimeZone();
  const [filters, setFilters] = useState<AuditFilters>({});
  const { data: users = [] } = useListUsersQuery();

  const { fromDay, toDay, ...choices } = filters;
  const getDayStart = (day: string) => fromZonedTime(`${day}T00:00`, timeZone).toISOString();
  const query = useListAuditPagesInfiniteQuery({
    ...choices,
    since: fromDay && getDayStart(fromDay),
    until: toDay && getDayStart(addDays(toDay, 1)),
  });
  useRefetchOnReturn(query.refetch);

  const entityLabels: Record<AuditEntity, string> = t('entities', { returnObjects: true });
  const actionLabels: Record<AuditAction, string> = t('actions', { returnObjects: true });
  const userOptions = users.map(({ id, name }) => ({ value: id, label: name }));
  const filterProps: FilterProps<AuditFilters> = {
    filters,
    today: getLocalDate(useNow().getTime(), timeZone),
    onChange: setFilters,
    choices: [
      { name: 'entity', label: t('entity'), control: 'select', options: toOptions(entityLabels) },
      { name: 'action', label: t('action'), control: 'select', options: toOptions(actionLabels) },
      { name: 'userId', label: t('user'), control: 'select', options: userOptions },
    ],
  };
  return { query, filterProps };
}
