import { getUserStatus } from './user-status';

const NOW = new Date('2027-05-12T09:00:00Z');
const SENT = { sentAt: '2027-05-11T09:00:00Z', expiresAt: '2027-05-14T09:00:00Z' };
const EXPIRED = { ...SENT, expiresAt: '2027-05-12T09:00:00Z' };

test.each([
  ['disabled', { active: false, invitation: SENT }],
  ['invited', { hasPassword: false, invitation: SENT }],
  ['resetSent', { invitation: SENT }],
  ['notSent', { invitation: { ...SENT, sentAt: null } }],
  ['expired', { hasPassword: false, invitation: EXPIRED }],
  ['active', { invitation: EXPIRED }],
])('is %s for %j', (expectedStatus, overrides) => {
  const user = { active: true, hasPassword: true, ...overrides };

  expect(getUserStatus(user, NOW)).toBe(expectedStatus);
});
