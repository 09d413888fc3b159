import { screen, userEvent } from '@testing-library/react-native';

import { addDays, getLocalDate } from '@/domain/local-time';
import type { Contract, PartnerOverview } from '@/shared/api';
import { buildContract, buildLounge, buildPartner, createFakeServer } from '@/store/testing';

export function getDayFromToday(dayCount: number): string {
  return addDays(getLocalDate(Date.now(), buildLounge().timezone), dayCount);
}

export function buildStoredContract(overrides: Partial<Contract> = {}): Contract {
  return { ...buildContract(), version: 7, ...overrides };
}

export function buildOverview(overrides: Partial<PartnerOverview> = {}): PartnerOverview {
  const contracts = [buildStoredContract()];
  return { ...buildPartner(), version: 3, contracts, monthVisitCount: 2214, ...overrides };
}

/** A server with an admin and `partners`; the routes of one partner serve the first. */
export function createAdminServer(partners = [buildOverview()]) {
  const server = createFakeServer({ role: 'admin' });
  server.on('GET /partners', partners);
  server.on('GET /partners/:id', () => partners[0]);
  server.on('GET /partners/:id/vouchers', { items: [], nextCursor: null, totalCount: 0 });
  return server;
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
