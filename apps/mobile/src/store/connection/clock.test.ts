import { createFakeServer } from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { getNow, recordServerResponse } from './clock';

installStoreHarness();

it.each([3_600_000, -3_600_000])(
  'follows a server whose clock differs by %i ms',
  async (clockOffsetMs) => {
    const { tablet } = await setUpTablet(createFakeServer({ clockOffsetMs }));

    expect(tablet.dispatch(getNow()).getTime()).toBe(Date.now() + clockOffsetMs);
  },
);

it('is not set back by a response that took long to arrive', async () => {
  const { tablet } = await setUpTablet();
  const sentAtMs = Date.now();
  await advanceTime(9_000);

  tablet.dispatch(recordServerResponse({ sentAtMs, serverTimeMs: sentAtMs }));

  expect(tablet.dispatch(getNow()).getTime()).toBe(Date.now());
});
