import { selectSyncStatus } from '../sync/sync-selectors';
import { errorResponse, NO_RESPONSE } from '../testing';
import {
  advanceTime,
  createDeferred,
  installStoreHarness,
  RETRY_WAIT_MS,
  setUpTablet,
} from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { selectVisits } from '../visits/visit-selectors';
import { recordVisit } from './desk-writes';
import { confirmWrite, discardWrite } from './resolve-writes';
import { selectUnconfirmedWrites } from './queue-selectors';
import { SUBMISSION_TIMEOUT_MS } from './write-queue';

installStoreHarness();

describe('an online admission', () => {
  it('is stored by the server and leaves nothing in the queue', async () => {
    const { server, tablet, listQueueKeys } = await setUpTablet();

    const outcome = await tablet.dispatch(recordVisit(buildDraft()));
    await advanceTime();

    expect(outcome.status).toBe('stored');
    expect(server.data.visits).toMatchObject([{ capturedOffline: false }]);
    expect(tablet.select(selectVisits)).toMatchObject([{ docNumber: 'K7Q2ZP', isPending: false }]);
    expect(listQueueKeys()).toEqual([]);
  });

  it('is persisted before it is sent', async () => {
    const { server, tablet, listQueueKeys } = await setUpTablet();
    let keysWhenSent: string[] = [];
    server.on('POST /visits', () => {
      keysWhenSent = listQueueKeys();
      return NO_RESPONSE;
    });

    await tablet.dispatch(recordVisit(buildDraft()));

    expect(keysWhenSent).toHaveLength(1);
  });

  it('is not sent when the tablet fails to persist it', async () => {
    const { server, tablet, storage } = await setUpTablet();
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    const outcome = await tablet.dispatch(recordVisit(buildDraft()));
    await advanceTime(RETRY_WAIT_MS);

    expect(outcome.status).toBe('storageFailed');
    expect(server.getRequests('POST /visits')).toEqual([]);
    expect(tablet.select(selectSyncStatus).hasStorageFailure).toBe(true);
  });

  it.each([
    [409, 'admissionRejected'],
    [403, 'overrideNotAuthorized'],
  ])('admits no one and stores nothing after %i %s', async (status, code) => {
    const { server, tablet, listQueueKeys } = await setUpTablet();
    server.on('POST /visits', errorResponse(status, code));

    const outcome = await tablet.dispatch(recordVisit(buildDraft()));

    expect(outcome).toMatchObject({ status: 'rejected', error: { code } });
    expect(tablet.select(selectVisits)).toEqual([]);
    expect(listQueueKeys()).toEqual([]);
  });

  it('is confirmed when the server has not answered within the timeout', async () => {
    const { server, tablet } = await setUpTablet();
    server.on('POST /visits', () => createDeferred().promise);

    const outcome = tablet.dispatch(recordVisit(buildDraft()));
    await advanceTime(SUBMISSION_TIMEOUT_MS);

    expect((await outcome).status).toBe('queued');
    expect(tablet.select(selectVisits)).toMatchObject([{ isPending: true }]);
  });

  it('is sent again as captured offline when a rejection arrives after the desk moved on', async () => {
    const { server, tablet } = await setUpTablet();
    const firstResponse = createDeferred<Error>();
    const removeRoute = server.on('POST /visits', () => firstResponse.promise);
    void tablet.dispatch(recordVisit(buildDraft()));
    await advanceTime(SUBMISSION_TIMEOUT_MS);
    removeRoute();

    firstResponse.resolve(errorResponse(409, 'admissionRejected'));
    await advanceTime();

    const [firstRequest, secondRequest] = server.getRequests('POST /visits');
    expect(secondRequest?.body).toEqual({ ...firstRequest?.body, capturedOffline: true });
    expect(server.data.visits).toHaveLength(1);
  });

  it('is stored once when the response is lost after the commit', async () => {
    const { server, tablet, listQueueKeys } = await setUpTablet();
    const removeRoute = server.on('POST /visits', (request) => {
      server.defaultRoutes['POST /visits']?.(request);
      return NO_RESPONSE;
    });
    await tablet.dispatch(recordVisit(buildDraft()));

    removeRoute();
    await advanceTime(RETRY_WAIT_MS);

    expect(server.data.visits).toHaveLength(1);
    expect(tablet.select(selectVisits)).toMatchObject([{ isPending: false }]);
    expect(listQueueKeys()).toEqual([]);
  });
});

describe('an admission interrupted by a restart', () => {
  async function interruptAdmission({ isStored }: { isStored: boolean }) {
    const setup = await setUpTablet();
    const { server, tablet } = setup;
    const removeRoute = server.on('POST /visits', (request) => {
      if (isStored) server.defaultRoutes['POST /visits']?.(request);
      return createDeferred().promise;
    });
    void tablet.dispatch(recordVisit(buildDraft()));
    await advanceTime();
    removeRoute();
    await tablet.restart();
    await advanceTime(RETRY_WAIT_MS);
    return { ...setup, writeId: server.getRequests('POST /visits')[0]?.body.id };
  }

  it('is completed without a replay when the server has it', async () => {
    const { server, listQueueKeys } = await interruptAdmission({ isStored: true });

    expect(server.getRequests('POST /visits')).toHaveLength(1);
    expect(listQueueKeys()).toEqual([]);
  });

  it('waits for the agent when the server does not have it', async () => {
    const { server, tablet, writeId } = await interruptAdmission({ isStored: false });

    expect(server.getRequests('POST /visits')).toHaveLength(1);
    expect(tablet.select(selectUnconfirmedWrites)).toMatchObject([{ id: writeId }]);
  });

  it('is sent with its original id when the agent confirms it', async () => {
    const { server, tablet, writeId } = await interruptAdmission({ isStored: false });

    await tablet.dispatch(confirmWrite(writeId));

    expect(server.data.visits).toMatchObject([{ id: writeId, capturedOffline: true }]);
  });

  it('is deleted when the agent discards it', async () => {
    const { tablet, listQueueKeys, writeId } = await interruptAdmission({ isStored: false });

    await tablet.dispatch(discardWrite(writeId));

    expect(listQueueKeys()).toEqual([]);
  });
});
