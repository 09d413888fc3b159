import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import type { AuditEntry } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';

import { describeEvent, getEventAppearance } from './audit-events';
import { describeChanges } from './describe-changes';

function describeSubject({ entity, subjectName }: AuditEntry): string | null {
  if (subjectName === null) return null;
  if (entity === 'visit' || entity === 'billingAdjustment') return formatCustomerName(subjectName);
  return entity === 'flight' ? formatFlightNumber(subjectName) : subjectName;
}

/** Returns an audit entry's localized texts, with its times in `timeZone`. */
export function useEntryDescription(entry: AuditEntry, timeZone?: string) {
  const { t } = useTranslation('audit');
  const format = useFormatters(timeZone);
  return {
    appearance: getEventAppearance(entry),
    title: describeEvent(entry, t),
    subject: describeSubject(entry),
    author: entry.userName ?? t('system'),
    time: format.formatDateTime(entry.at),
    changes: describeChanges(entry, { t, format }),
    voidNotice:
      entry.void &&
      t('void.notice', {
        name: entry.void.userName,
        time: format.formatDateTime(entry.void.at),
        reason: entry.void.reason,
      }),
  };
}
