import { buildVisit, createFakeServer, LOUNGE_ID } from '../testing';
import { advanceTime, installStoreHarness, setUpTablet } from '../testing/store-harness';
import { downloadVisits, LONG_LIST_VISIT_COUNT } from './download-visits';
import { selectVisits } from './visit-selectors';

installStoreHarness();

describe('the download of a long visit list', () => {
  /** Returns when the response has arrived and no timer has run yet. */
  async function receiveLongList() {
    const { server, tablet } = await setUpTablet(createFakeServer());
    const visits = Array.from({ length: LONG_LIST_VISIT_COUNT }, () => buildVisit());
    server.on('GET /lounges/:loungeId/visits', { visits });
    const abortController = new AbortController();
    const timerCount = jest.getTimerCount();
    void tablet.dispatch(downloadVisits(LOUNGE_ID, abortController.signal));
    while (jest.getTimerCount() === timerCount) await Promise.resolve();
    return { abortController, tablet };
  }

  it('caches every visit in a later task', async () => {
    const { tablet } = await receiveLongList();

    await advanceTime();

    expect(tablet.select(selectVisits)).toHaveLength(LONG_LIST_VISIT_COUNT);
  });

  it('caches nothing if it is aborted before that task', async () => {
    const { abortController, tablet } = await receiveLongList();

    abortController.abort();
    await advanceTime();

    expect(tablet.select(selectVisits)).toEqual([]);
  });
});
