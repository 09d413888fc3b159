import type { AuditChange, AuditEntry } from '@/shared/api';
import { createFormatters, createI18n } from '@/shared/i18n';

import { buildAuditEntry, buildChange } from '../testing/builders';
import { describeEvent } from './audit-events';
import { describeChanges, formatTransition } from './describe-changes';
import { isTimelineField } from './timeline-fields';

const i18n = createI18n('en');
const t = i18n.getFixedT('en', 'audit');
const format = createFormatters('en', i18n.getFixedT('en', 'common'), 'Europe/London');
const CHECK_IN = buildChange('checkInAt', null, '2027-05-12T13:33:00Z');

function listChangeTexts(...changes: AuditChange[]): string[] {
  return describeChanges(buildAuditEntry({ changes }), { t, format }).map(
    (change) => `${change.label} ${formatTransition(change)}`,
  );
}

test.each([
  [buildChange('guestsPaid', 0, 1), 'Paid guests 0 → 1'],
  [buildChange('visitRate', '40.0000', '42.5'), 'Rate per visit £40.00 → £42.50'],
  [buildChange('active', true, false), 'Active Yes → No'],
  [buildChange('role', 'agent', 'admin'), 'Role Agent → Administrator'],
  [buildChange('gate', 'B32', null), 'Gate B32 → None'],
  [buildChange('validTo', null, '2027-12-31'), 'Valid until 31 Dec 2027'],
  [buildChange('sched', null, '2027-05-12T15:45:00Z'), 'Scheduled time 12 May 2027, 16:45'],
  [buildChange('maxStayH', 3, 1.5), 'Maximum stay 3 h → 1 h 30 min'],
  [buildChange('source', null, 'bleReader'), 'Read by Bluetooth reader'],
  [buildChange('reasons', null, ['duplicate', 'loungeFull']), 'Reasons Duplicate, Lounge full'],
  [buildChange('docTypes', null, ['loyaltyCard']), 'Accepted documents Loyalty card'],
  [buildChange('showerCount', 1, 2), 'Shower count 1 → 2'],
])('words the change %j', (change, expectedText) => {
  expect(listChangeTexts(change)).toEqual([expectedText]);
});

test('shows an old amount in the old currency', () => {
  expect(
    listChangeTexts(buildChange('currency', 'EUR', 'GBP'), buildChange('guestFee', '30', '25')),
  ).toContain('Guest fee €30.00 → £25.00');
});

test.each<[string, Partial<AuditEntry>]>([
  ['Visit corrected', {}],
  ['Guests added', { reason: null }],
  ['Price corrected', { reason: null, changes: [buildChange('visitRate', '40', '42')] }],
  ['Admitted by override', { action: 'override', changes: [CHECK_IN] }],
  ['Guests added by override', { action: 'override' }],
  ['Accepted after review', { action: 'override', changes: [buildChange('flagged', true, false)] }],
  ['Checked out automatically', { action: 'checkout', userName: null }],
  ['Month closed', { entity: 'billingPeriod' }],
  ['Partner: Exported', { entity: 'partner', action: 'export' }],
])('titles an event "%s"', (expectedTitle, overrides) => {
  expect(describeEvent(buildAuditEntry(overrides), t)).toBe(expectedTitle);
});

test.each([
  ['omits a check-in at the time of the entry', '2027-05-12T13:33:20Z', false],
  ['shows a check-in that was uploaded later', '2027-05-12T15:00:00Z', true],
])('the timeline %s', (_, at, isShown) => {
  expect(isTimelineField(buildAuditEntry({ at, changes: [CHECK_IN] }), 'checkInAt')).toBe(isShown);
});

test.each([
  ['omits an agent who is the author', 'Marcus Bell', false],
  ['names the agent when a colleague uploaded the visit', 'Elena Rossi', true],
])('the timeline %s', (_, agentName, isShown) => {
  const entry = buildAuditEntry({ changes: [CHECK_IN, buildChange('agentId', null, agentName)] });

  expect(isTimelineField(entry, 'agentId')).toBe(isShown);
});
