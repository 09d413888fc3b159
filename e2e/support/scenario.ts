/** Values that tests share with the seed data in dev/api/loungeway_dev/demo. */

export type Scenario = 'empty' | 'basic' | 'demo';
export type Role = 'agent' | 'supervisor' | 'admin';
export type Credentials = { email: string; password: string };

/** Every test starts on Wednesday 12 May 2027 at 14:33 in London, and the clock runs from there. */
export const START_TIME = '2027-05-12T13:33:00Z';
export const TODAY = '2027-05-12';

export const DEFAULT_LOUNGE = 'Skyline Lounge';
export const PASSWORD = 'loungeway-demo';

export function getCredentials(account: Role | Credentials): Credentials {
  return typeof account === 'string'
    ? { email: `${account}@loungeway.example`, password: PASSWORD }
    : account;
}
