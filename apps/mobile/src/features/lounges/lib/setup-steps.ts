import type { SetupStatus } from '@/shared/api';

export type SetupStep = keyof SetupStatus;

/** In the order in which each step makes the next one possible. */
export const SETUP_STEPS: SetupStep[] = [
  'hasLounge',
  'hasLocation',
  'hasPartner',
  'hasContract',
  'hasStaff',
  'hasFlights',
];
