import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';

import { buildBoardingPass, createVisit, expect, pressButton, type Tablet, test } from './support';
import { expectVerdict, getResultSheet } from './support/desk-actions';

const QR_IMAGE_SIZE = 200;

async function checkVoucher(desk: Tablet, code: string) {
  await desk.presentScan(code);
  await desk.page.getByRole('textbox', { name: /name/i }).fill('Noor Haddad');
  await pressButton(desk.page, 'Check access');
}

/** Runs `change` and waits until `desk` has downloaded a policy page that contains `text`. */
async function syncAfter(desk: Tablet, text: string, change: () => Promise<unknown>) {
  const download = desk.page.waitForResponse(
    async (response) => /\/sync\?/.test(response.url()) && (await response.text()).includes(text),
  );
  await change();
  await download;
}

/** Renders printed `html` and decodes its first QR code, as a camera would. */
async function scanPrintedQrCode(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pixels = await printPage.evaluate(async (size) => {
    const image = new Image(size, size);
    const svg = document.querySelector('svg')?.outerHTML ?? '';
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const context = new OffscreenCanvas(size, size).getContext('2d');
    context?.drawImage(image, 0, 0, size, size);
    return [...(context?.getImageData(0, 0, size, size).data ?? [])];
  }, QR_IMAGE_SIZE);
  await printPage.close();
  return decodeQrCode(Uint8ClampedArray.from(pixels), QR_IMAGE_SIZE, QR_IMAGE_SIZE)?.data ?? '';
}

test.describe('an open desk', () => {
  let desk: Tablet;

  test.beforeEach(async ({ tablet, createTablet }) => {
    desk = await createTablet();
    await Promise.all([desk.signIn('agent'), tablet.signIn('admin', null)]);
  });

  test('admits a cabin that was just added to a contract', async ({ page, tablet, server }) => {
    await tablet.navigateTo(`/contracts/${await server.findId('contracts', 'Business 2027')}`);
    await page.getByRole('checkbox', { name: 'Premium economy' }).click();

    await syncAfter(desk, '"W"', () => pressButton(page, 'Save'));
    await desk.presentScan(buildBoardingPass({ cabin: 'W' }));

    await expectVerdict(desk.page, 'Admit');
  });

  test('refuses a partner that was just deactivated', async ({ page, tablet }) => {
    await tablet.navigateTo('/partners');
    await pressButton(page, /Aurora Air/);
    await pressButton(page, 'More actions');
    await page.getByRole('menuitem', { name: 'Deactivate' }).click();

    await syncAfter(desk, '"active":false', () => pressButton(page, 'Deactivate'));
    await desk.presentScan(buildBoardingPass());

    await expectVerdict(desk.page, 'Refuse');
  });

  test('refuses a voucher that was just voided', async ({ page, tablet, server }) => {
    const partnerId = await server.findId('partners', 'Halo Vouchers');
    await tablet.navigateTo(`/partners/${partnerId}/vouchers`);
    await pressButton(page, 'Actions for HALOSINGLE');
    await page.getByRole('menuitem', { name: 'Void' }).click();

    await syncAfter(desk, '"void"', () => pressButton(page, 'Void'));
    await checkVoucher(desk, 'HALOSINGLE');

    await expectVerdict(desk.page, 'Refuse');
  });

  test('admits the QR code of a voucher that was just printed', async ({
    page,
    tablet,
    server,
  }) => {
    const partnerId = await server.findId('partners', 'Halo Vouchers');
    await tablet.navigateTo(`/partners/${partnerId}/vouchers`);
    await pressButton(page, 'Issue vouchers');
    await syncAfter(desk, '"2028-05-11"', () => pressButton(page, 'Issue'));
    await pressButton(page, 'Print');
    await expect.poll(() => tablet.listPrintedHtml()).toHaveLength(1);
    const [html = ''] = await tablet.listPrintedHtml();

    await checkVoucher(desk, await scanPrintedQrCode(page, html));

    await expectVerdict(desk.page, 'Admit');
  });

  test('admits a voucher that was just imported', async ({ page, tablet, server }) => {
    const partnerId = await server.findId('partners', 'Halo Vouchers');
    await tablet.navigateTo(`/partners/${partnerId}/vouchers/import`);
    const text = '\ufeffSummer codes\r\n\r\nCODE;Expiry\r\nsum-0001;01/06/2027\r\n';
    await tablet.setPickedFile({ name: 'summer.csv', text });
    await pressButton(page, 'Choose file');
    await page.getByRole('radio', { name: /Day first/ }).click();

    await syncAfter(desk, '"2027-06-01"', () => pressButton(page, 'Import 1 voucher'));
    await checkVoucher(desk, 'SUM0001');

    await expectVerdict(desk.page, 'Admit');
  });
});

test('a corrected rate is previewed, then reprices the visit', async ({ page, tablet, server }) => {
  await createVisit(server, {});
  await tablet.signIn('admin', null);
  await tablet.navigateTo(`/contracts/${await server.findId('contracts', 'Business 2027')}`);
  await page.getByLabel('Rate per visit').fill('42,50');

  await pressButton(page, 'Save');
  await expect(page.getByText('+£2.50')).toBeVisible();
  await pressButton(page, 'Reprice and save');

  await expect
    .poll(() => server.queryRows('SELECT visit_rate::float AS rate FROM visits'))
    .toEqual([{ rate: 42.5 }]);
});

test('a renewal ends the expiry warning', async ({ page, tablet }) => {
  await tablet.signIn('admin', null);
  await tablet.navigateTo('/partners');
  await pressButton(page, /Solaris/);
  await pressButton(page, /^Business Ends in 19 days/);

  await pressButton(page, 'Renew');
  await expect(page.getByRole('heading', { name: 'Renew contract' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Business Starts later/ })).toBeVisible();
  await expect(page.getByText('Ends in 19 days')).toHaveCount(0);
});

test('an imported schedule gives the desk its departure time', async ({ page, tablet }) => {
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/flights/import');
  await tablet.setPickedFile({
    name: 'may.csv',
    text: 'Flight;Date;STD\nA7 555;12 May 2027;14:50',
  });
  await pressButton(page, 'Choose file');
  await pressButton(page, 'Import 1 flight');
  await expect(page).toHaveURL(/\/desk/);

  await tablet.presentScan(buildBoardingPass({ flightNo: 'A7555' }));

  await expect(getResultSheet(page).getByText(/The flight leaves in/)).toBeVisible();
});
