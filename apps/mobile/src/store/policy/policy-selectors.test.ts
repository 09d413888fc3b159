import { recordVisit } from '../queue/desk-writes';
import type { VisitDraft } from '../queue/expected-visit';
import { syncNow } from '../sync/sync-request';
import {
  buildSyncPage,
  buildVisit,
  buildVoucher,
  createFakeServer,
  errorResponse,
  getInstantFromNow,
  NO_RESPONSE,
} from '../testing';
import {
  advanceTime,
  createDeferred,
  installStoreHarness,
  setUpTablet,
} from '../testing/store-harness';
import { buildDraft } from '../testing/visit-draft';
import { selectVoucherByHash } from './policy-selectors';

installStoreHarness();

const VOUCHER = buildVoucher({ code: 'HALOTHRICE', usesLeft: 3 });

/** Later downloads fail, so `getUsesLeft` shows the tablet's own count. */
async function setUpWithVoucher() {
  const { server, tablet } = await setUpTablet(createFakeServer({ vouchers: [VOUCHER] }));
  server.on('GET /sync', errorResponse(503, 'databaseUnavailable'));

  const admit = (overrides: Partial<VisitDraft> = {}) =>
    tablet.dispatch(
      recordVisit(buildDraft({ docType: 'voucher', docNumber: 'HALOTHRICE' }, overrides)),
    );

  async function uploadOfflineAdmissions(admissionCount: number) {
    tablet.setNetwork(false);
    for (let index = 0; index < admissionCount; index += 1) await admit();
    tablet.setNetwork(true);
    await advanceTime();
  }

  async function downloadUsesLeft(usesLeft: number) {
    server.on('GET /sync', buildSyncPage({ vouchers: [{ ...VOUCHER, usesLeft }] }));
    await tablet.dispatch(syncNow());
  }

  const getUsesLeft = () =>
    tablet.select((state) => selectVoucherByHash(state, VOUCHER.codeHash))?.usesLeft;

  return { server, tablet, admit, uploadOfflineAdmissions, downloadUsesLeft, getUsesLeft };
}

describe("a voucher's uses", () => {
  it.each([
    ['admitted', 2],
    ['overridden', 2],
    ['refused', 3],
  ] as const)('after a queued visit that was %s are %i of 3', async (verdict, expected) => {
    const { tablet, admit, getUsesLeft } = await setUpWithVoucher();
    tablet.setNetwork(false);

    await admit({ verdict });

    expect(getUsesLeft()).toBe(expected);
  });

  it('stay reduced between the upload and the next download, across a restart', async () => {
    const { tablet, admit, getUsesLeft } = await setUpWithVoucher();
    await admit();
    await advanceTime();

    await tablet.restart();

    expect(getUsesLeft()).toBe(2);
  });

  it('are reduced by each of two uploaded offline admissions', async () => {
    const { uploadOfflineAdmissions, getUsesLeft } = await setUpWithVoucher();

    await uploadOfflineAdmissions(2);

    expect(getUsesLeft()).toBe(1);
  });

  it('are reduced by both of two offline admissions when only the first is uploaded', async () => {
    const { server, uploadOfflineAdmissions, getUsesLeft } = await setUpWithVoucher();
    server.on('POST /visits', ({ body }) =>
      server.getRequests('POST /visits').length === 1 ? buildVisit({ id: body.id }) : NO_RESPONSE,
    );

    await uploadOfflineAdmissions(2);

    expect(getUsesLeft()).toBe(1);
  });

  it('are reduced by an offline admission that the server flagged', async () => {
    const { server, uploadOfflineAdmissions, getUsesLeft } = await setUpWithVoucher();
    server.on('POST /visits', ({ body }) => buildVisit({ id: body.id, flagged: true }));

    await uploadOfflineAdmissions(1);

    expect(getUsesLeft()).toBe(2);
  });

  it('are reduced by an offline admission that the server rejected', async () => {
    const { server, uploadOfflineAdmissions, getUsesLeft } = await setUpWithVoucher();
    server.on('POST /visits', errorResponse(422, 'invalidInput'));

    await uploadOfflineAdmissions(1);

    expect(getUsesLeft()).toBe(2);
  });

  it('are not reduced by an admission that was voided before its response arrived', async () => {
    const { server, uploadOfflineAdmissions, getUsesLeft } = await setUpWithVoucher();
    server.on('POST /visits', ({ body }) =>
      buildVisit({ id: body.id, voidedAt: getInstantFromNow(0) }),
    );

    await uploadOfflineAdmissions(1);

    expect(getUsesLeft()).toBe(3);
  });

  it('are not reduced by an online admission that the server rejected', async () => {
    const { server, admit, getUsesLeft } = await setUpWithVoucher();
    server.on('POST /visits', errorResponse(409, 'admissionRejected'));

    await admit();

    expect(getUsesLeft()).toBe(3);
  });

  it('rise again when a download reports a returned use', async () => {
    const { admit, downloadUsesLeft, getUsesLeft } = await setUpWithVoucher();
    await admit();

    await downloadUsesLeft(3);

    expect(getUsesLeft()).toBe(3);
  });

  it('stay reduced after a download that began before the admission', async () => {
    const { server, tablet, admit, getUsesLeft } = await setUpWithVoucher();
    const stalePage = createDeferred<object>();
    server.on('GET /sync', () => stalePage.promise);
    void tablet.dispatch(syncNow());
    await advanceTime();
    await admit();

    stalePage.resolve(buildSyncPage({ vouchers: [VOUCHER] }));
    await advanceTime();

    expect(getUsesLeft()).toBe(2);
  });
});
