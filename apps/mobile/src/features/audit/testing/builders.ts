import type { AuditChange, AuditEntry } from '@/shared/api';

export function buildChange(
  field: string,
  before: AuditChange['before'],
  after: AuditChange['after'],
): AuditChange {
  return { field, before, after };
}

export function buildAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: 1,
    entity: 'visit',
    entityId: 'visit-1',
    action: 'update',
    at: '2027-05-12T13:33:00Z',
    userName: 'Marcus Bell',
    subjectName: 'FERREIRA/ISABEL MRS',
    currency: 'GBP',
    changes: [buildChange('guestsPaid', 0, 1)],
    reason: 'Guest was missed',
    void: null,
    ...overrides,
  };
}
