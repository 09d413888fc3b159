import type { BillingPartner, PartnerMonth, Statement, StatementLine } from '@/shared/api';
import { createFakeServer } from '@/store/testing';

export const AURORA: BillingPartner = {
  id: 'aurora',
  name: 'Aurora Air',
  code: 'A7',
  colour: '#0e7490',
};

export function buildStatement(overrides: Partial<Statement> = {}): Statement {
  const counts = { visitCount: 3, guestsFree: 0, guestsBilled: 1, guestsPaidAtDesk: 0 };
  return {
    periodId: 'period',
    month: '2025-05',
    currency: 'GBP',
    operator: { name: 'Loungeway', address: '' },
    partnerName: AURORA.name,
    partnerCode: AURORA.code,
    statementNumber: null,
    closedAt: null,
    ...counts,
    visitAmount: '120.00',
    guestAmount: '25.00',
    adjustmentAmount: '0.00',
    amount: '145.00',
    subtotals: [
      {
        loungeId: 'skyline',
        loungeName: 'Skyline Lounge',
        airportIata: 'LHR',
        timezone: 'Europe/London',
        contractId: 'business',
        contractName: 'Business',
        visitRate: '40.00',
        guestFee: '25.00',
        ...counts,
        amount: '145.00',
      },
    ],
    adjustments: [],
    ...overrides,
  };
}

export function buildPartnerMonth(overrides: Partial<PartnerMonth> = {}): PartnerMonth {
  return {
    partner: AURORA,
    month: '2025-05',
    state: 'open',
    hasEnded: true,
    closedAt: null,
    closedByName: null,
    flaggedLounges: [],
    statements: [buildStatement()],
    ...overrides,
  };
}

export function buildClosedMonth(): PartnerMonth {
  const closedAt = '2025-06-02T09:00:00Z';
  return buildPartnerMonth({
    state: 'closed',
    closedAt,
    closedByName: 'Nadia Karim',
    statements: [buildStatement({ statementNumber: 'ST-202505-0001', closedAt })],
  });
}

export function buildLine(overrides: Partial<StatementLine> = {}): StatementLine {
  return {
    visitId: 'visit-1',
    checkInAt: '2025-05-12T13:33:00Z',
    timezone: 'Europe/London',
    loungeName: 'Skyline Lounge',
    contractName: 'Business',
    customerName: 'FERREIRA/ISABEL MRS',
    docType: 'boardingPass',
    docNumber: 'K7Q2ZP',
    flightNo: 'A7412',
    verdict: 'admitted',
    isLate: false,
    guestsFree: 0,
    guestsBilled: 0,
    guestsPaidAtDesk: 0,
    visitRate: '40.00',
    guestAmount: '0.00',
    amount: '40.00',
    ...overrides,
  };
}

/** An admin's server that answers with `partnerMonth` and `lines` for any partner and month. */
export function createBillingServer(partnerMonth = buildPartnerMonth(), lines = [buildLine()]) {
  const server = createFakeServer({ role: 'admin' });
  server.on('GET /billing/:partnerId/:month', partnerMonth);
  server.on('GET /billing/:partnerId/:month/:currency/lines', { items: lines, nextCursor: null });
  return server;
}
