/** Arranges data through the real API, so it is validated, audited and pushed to open desks. */
import { randomUUID } from 'node:crypto';

import type { AccessDocument, Flight, Visit, VisitCreate } from '@/shared/api/generated';

import { DEFAULT_PASS } from './boarding-pass';
import { DEFAULT_LOUNGE, getCredentials, type Role, TODAY } from './scenario';
import type { TestServer } from './test-server';

type VisitFields = Partial<Omit<VisitCreate, 'document' | 'loungeId'>> & {
  document?: Partial<AccessDocument>;
};
type DeskOptions = { lounge?: string; role?: Role };

/** Stores a visit at the server's current time. By default it admits `buildBoardingPass()`. */
export async function createVisit(
  server: TestServer,
  { lounge, role, ...fields }: VisitFields & DeskOptions = {},
): Promise<Visit> {
  const postVisit = await openDesk(server, { lounge, role });
  return postVisit(fields);
}

/** Admits `customerCount` different customers on the default flight, without guests. */
export async function admitCustomers(server: TestServer, customerCount: number): Promise<void> {
  const postVisit = await openDesk(server, {});
  for (let index = 0; index < customerCount; index += 1) {
    const docNumber = randomUUID().slice(0, 6).toUpperCase();
    await postVisit({ document: { docNumber, customerName: 'LUND/HENRIK MR' } });
  }
}

/** Sets a flight of the default lounge's airport as a supervisor. */
export async function setFlight(
  server: TestServer,
  flight: Pick<Flight, 'flightNo' | 'sched'> & Partial<Flight>,
): Promise<Flight> {
  const client = await server.signIn('supervisor');
  const loungeId = await server.findId('lounges', DEFAULT_LOUNGE);
  return client.put(`/lounges/${loungeId}/flights`, {
    date: TODAY,
    toAirport: DEFAULT_PASS.toAirport,
    status: 'scheduled',
    estimated: null,
    gate: null,
    ...flight,
  });
}

async function openDesk(
  server: TestServer,
  { lounge = DEFAULT_LOUNGE, role = 'agent' }: DeskOptions,
): Promise<(fields: VisitFields) => Promise<Visit>> {
  const client = await server.signIn(role);
  const loungeId = await server.findId('lounges', lounge);
  const [agent] = await server.queryRows<{ id: string }>('SELECT id FROM users WHERE email = $1', [
    getCredentials(role).email,
  ]);

  return async (fields) =>
    client.post('/visits', {
      id: randomUUID(),
      loungeId,
      agentId: agent?.id,
      occurredAt: await server.getTime(),
      capturedOffline: false,
      source: 'camera',
      verdict: 'admitted',
      reasons: [],
      guestsFree: 0,
      guestsPaid: 0,
      guestFeeType: fields.guestsPaid ? 'billedToPartner' : null,
      overrideReason: null,
      approval: null,
      ...fields,
      document: buildDocument(fields.document),
    });
}

function buildDocument(fields: Partial<AccessDocument> = {}): AccessDocument {
  const { docType = 'boardingPass' } = fields;
  const carrier = (fields.flightNo ?? DEFAULT_PASS.flightNo).slice(0, 2);
  return {
    docType,
    partnerId: null,
    carrier: null,
    docNumber: DEFAULT_PASS.docNumber,
    customerName: DEFAULT_PASS.customerName,
    flightNo: null,
    flightDate: TODAY,
    fromAirport: null,
    toAirport: null,
    cabin: null,
    seat: null,
    tier: null,
    sequenceNumber: null,
    frequentFlyerCarrier: null,
    frequentFlyerNumber: null,
    ...(docType === 'boardingPass' && { ...DEFAULT_PASS, carrier }),
    ...fields,
  };
}
