import { buildAuditEntry } from '@/features/audit/testing/builders';
import type { SearchResult, Visit, VisitDetail } from '@/shared/api';
import { buildLounge, buildPartner, buildVisit } from '@/store/testing';

export const VISIT_ID = 'visit-1';

export function buildSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return {
    id: VISIT_ID,
    customerName: 'FERREIRA/ISABEL MRS',
    docType: 'boardingPass',
    docNumber: 'K7Q2ZP',
    flightNo: 'A7412',
    guestCount: 0,
    verdict: 'admitted',
    flagged: false,
    isVoid: false,
    checkInAt: '2027-05-12T13:33:00Z',
    loungeId: buildLounge().id,
    loungeName: 'Skyline Lounge',
    timezone: 'Europe/London',
    partner: buildPartner(),
    ...overrides,
  };
}

export function buildVisitDetail(
  visit: Partial<Visit> = {},
  overrides: Partial<VisitDetail> = {},
): VisitDetail {
  return {
    visit: buildVisit({ id: VISIT_ID, ...visit }),
    loungeName: 'Skyline Lounge',
    timezone: 'Europe/London',
    partner: buildPartner(),
    contractName: 'Business 2027',
    agentName: 'Elena Rossi',
    approverName: null,
    billing: {
      month: '2027-05',
      state: 'open',
      statementNumber: null,
      closedAt: null,
      amount: '40.00',
      currency: 'GBP',
      late: false,
    },
    auditTrail: [buildAuditEntry()],
    ...overrides,
  };
}
