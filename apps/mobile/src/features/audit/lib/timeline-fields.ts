import { millisecondsInMinute } from 'date-fns/constants';

import type { AuditEntry } from '@/shared/api';

import { isFirstVisitEntry } from './audit-events';

/** The event's title already says these. */
const IMPLIED_FIELDS = ['state', 'flagged', 'verdict', 'guestAllowance'];
const EVENT_TIME_FIELDS = ['checkInAt', 'checkOutAt', 'lastEntryAt'];

/** Tells whether a change adds something to a visit's timeline. The audit log shows them all. */
export function isTimelineField(entry: AuditEntry, field: string): boolean {
  const value = entry.changes.find((change) => change.field === field)?.after;
  // An offline write or an automatic check-out is stored later than it occurred.
  if (EVENT_TIME_FIELDS.includes(field) && typeof value === 'string') {
    const isRepetition = field === 'lastEntryAt' && isFirstVisitEntry(entry);
    const delayMs = Math.abs(Date.parse(entry.at) - Date.parse(value));
    return !isRepetition && delayMs >= millisecondsInMinute;
  }
  if (field === 'agentId' || field === 'approverId') return value !== entry.userName;
  if (field === 'flagReasons' || field === 'checkOutAt') return value !== null;
  return !isFirstVisitEntry(entry) && !IMPLIED_FIELDS.includes(field);
}
