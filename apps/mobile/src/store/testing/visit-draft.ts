import { getLocalDate } from '@/domain/local-time';

import type { VisitDraft } from '../queue/expected-visit';
import { buildContract, buildLounge, PARTNER_ID } from './builders';

/** The admission of a business-class passenger. */
export function buildDraft(
  document: Partial<VisitDraft['document']> = {},
  overrides: Partial<VisitDraft> = {},
  nowMs = Date.now(),
): VisitDraft {
  return {
    document: {
      docType: 'boardingPass',
      docNumber: 'K7Q2ZP',
      customerName: 'FERREIRA/ISABEL MRS',
      carrier: 'A7',
      flightNo: 'A7412',
      flightDate: getLocalDate(nowMs, buildLounge().timezone),
      cabin: 'J',
      ...document,
    },
    source: 'camera',
    verdict: 'admitted',
    reasons: [],
    guestsFree: 0,
    guestsPaid: 0,
    evaluation: {
      contract: buildContract(),
      partnerId: PARTNER_ID,
      guestAllowance: 1,
      stayUntil: nowMs + 3 * 3_600_000,
    },
    ...overrides,
  };
}
