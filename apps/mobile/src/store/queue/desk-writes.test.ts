import { buildVisit, createFakeServer, getInstantFromNow } from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { checkOutVisit, recordVisit, reopenVisit } from './desk-writes';

installStoreHarness();

const HOUR_MS = 3_600_000;

describe('the time of a write', () => {
  it("is the server's when the device's clock is an hour off, also after an offline restart", async () => {
    const { server, tablet } = await setUpTablet(createFakeServer({ clockOffsetMs: HOUR_MS }));
    tablet.setNetwork(false);
    await tablet.restart();

    await tablet.dispatch(recordVisit(buildDraft()));
    tablet.setNetwork(true);
    await advanceTime();

    expect(server.data.visits).toMatchObject([{ checkInAt: getInstantFromNow(60) }]);
  });

  it('is later for an undo than for its check-out in the same millisecond', async () => {
    const visit = buildVisit();
    const { server, tablet } = await setUpTablet(createFakeServer({ visits: [visit] }));

    await tablet.dispatch(checkOutVisit(visit.id));
    await tablet.dispatch(reopenVisit(visit.id));

    const [checkOutTime, reopenTime] = server
      .getRequests('POST /visits/:visitId/:action')
      .map(({ body }) => Date.parse(body.occurredAt));
    expect(reopenTime).toBeGreaterThan(checkOutTime!);
  });
});
