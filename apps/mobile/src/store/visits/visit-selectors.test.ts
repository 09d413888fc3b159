import type { Visit } from '@/shared/api';

import { getNow } from '../connection/clock';
import { addGuests, checkOutVisit, recordVisit, reopenVisit } from '../queue/desk-writes';
import {
  buildFlight,
  buildVisit,
  createFakeServer,
  errorResponse,
  getInstantFromNow,
  NO_RESPONSE,
} from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import type { TestTablet } from '../testing/test-tablet';
import { selectOccupancy, selectVisits } from './visit-selectors';

installStoreHarness();

const HOUR_MS = 3_600_000;

const getOccupancy = (tablet: TestTablet) =>
  tablet.select((state) => selectOccupancy(state, tablet.dispatch(getNow())));

async function setUpWithVisit(overrides: Partial<Visit> = {}) {
  const visit = buildVisit(overrides);
  return { visit, ...(await setUpTablet(createFakeServer({ visits: [visit] }))) };
}

async function setUpRejectedAdmission() {
  const { server, tablet } = await setUpTablet();
  server.on('POST /visits', errorResponse(422, 'invalidInput'));
  tablet.setNetwork(false);
  await tablet.dispatch(recordVisit(buildDraft()));
  tablet.setNetwork(true);
  await advanceTime();
  return { tablet };
}

describe('occupancy', () => {
  it('counts a queued admission with its guests', async () => {
    const { tablet } = await setUpWithVisit();
    tablet.setNetwork(false);

    await tablet.dispatch(recordVisit(buildDraft({}, { guestsFree: 1 })));

    expect(getOccupancy(tablet)).toBe(3);
  });

  it('counts an offline admission that the server rejected', async () => {
    const { tablet } = await setUpRejectedAdmission();

    expect(getOccupancy(tablet)).toBe(1);
  });

  it('follows the check-out of an admission that the server rejected', async () => {
    const { tablet } = await setUpRejectedAdmission();

    await tablet.dispatch(checkOutVisit(tablet.select(selectVisits)[0]!.id));
    await advanceTime();

    expect(getOccupancy(tablet)).toBe(0);
  });

  it('does not count a queued refusal', async () => {
    const { tablet } = await setUpTablet();
    tablet.setNetwork(false);

    await tablet.dispatch(recordVisit(buildDraft({}, { verdict: 'refused' })));

    expect(getOccupancy(tablet)).toBe(0);
  });

  it('follows a queued check-out and its undo', async () => {
    const { tablet, visit } = await setUpWithVisit();
    tablet.setNetwork(false);

    await tablet.dispatch(checkOutVisit(visit.id));
    expect(getOccupancy(tablet)).toBe(0);

    await tablet.dispatch(reopenVisit(visit.id));
    expect(getOccupancy(tablet)).toBe(1);
  });

  it('counts an added guest once when the server stored it but its response was lost', async () => {
    const { server, tablet, visit } = await setUpWithVisit();
    server.on('POST /visits/:visitId/guests', () => {
      server.pushLiveMessage({ type: 'visit', visit: { ...visit, guestsFree: 1, revision: 2 } });
      return NO_RESPONSE;
    });

    await tablet.dispatch(addGuests({ visitId: visit.id, guestsFree: 1, guestsPaid: 0 }));

    expect(getOccupancy(tablet)).toBe(2);
  });

  it('drops a visit at the end of its stay while offline', async () => {
    const { tablet } = await setUpWithVisit();
    tablet.setNetwork(false);

    await advanceTime(3 * HOUR_MS);

    expect(getOccupancy(tablet)).toBe(0);
  });

  it('drops a visit 15 minutes after its flight departed', async () => {
    const { server, tablet } = await setUpWithVisit({ checkInAt: getInstantFromNow(-60) });
    const flight = buildFlight({ status: 'departed', sched: getInstantFromNow(-15) });

    server.pushLiveMessage({ type: 'flights', flights: [flight] });

    expect(getOccupancy(tablet)).toBe(0);
  });

  it('does not count a void visit', async () => {
    const { tablet } = await setUpWithVisit({ voidedAt: getInstantFromNow(-1) });

    expect(getOccupancy(tablet)).toBe(0);
  });
});
