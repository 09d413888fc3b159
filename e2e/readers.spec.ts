import type { Page } from '@playwright/test';

import { buildBoardingPass, expect, test } from './support';
import { confirmAdmission, expectVerdict, getResultSheet } from './support/desk-actions';
import { pairReader } from './support/reader-actions';

const getReadyBadge = (page: Page) => page.getByRole('button', { name: 'Reader ready' });

test.beforeEach(async ({ tablet }) => {
  await tablet.signIn('agent');
  await pairReader(tablet);
});

test('acceptance 11: a pass read by a paired Bluetooth reader opens the Validation Result', async ({
  page,
  tablet,
  server,
}) => {
  await tablet.navigateTo('/desk');
  await expect(getReadyBadge(page)).toBeVisible();

  await tablet.scanWithReader(buildBoardingPass());

  await expectVerdict(page, 'Admit');
  await confirmAdmission(page);
  await expect
    .poll(() => server.queryRows('SELECT doc_number, source FROM visits'))
    .toEqual([{ doc_number: 'K7Q2ZP', source: 'bleReader' }]);
});

test('a disconnected reader shows a banner and reconnects by itself', async ({ page, tablet }) => {
  const banner = page.getByText('GateScan 2D is disconnected');
  await tablet.navigateTo('/desk');
  await tablet.setReaderPower(false);
  await expect(banner).toBeVisible();

  await tablet.setReaderPower(true);
  await page.clock.fastForward(10_000);

  await expect(banner).toBeHidden();
  await tablet.scanWithReader(buildBoardingPass());
  await expect(getResultSheet(page)).toBeVisible();
});

test('the paired reader connects again after a restart', async ({ page, tablet, server }) => {
  await expect
    .poll(() => server.queryRows('SELECT name FROM devices'))
    .toEqual([{ name: 'GateScan 2D' }]);

  await tablet.restartApp();

  await expect(getReadyBadge(page)).toBeVisible();
});

test('a test read does not reach Front Desk', async ({ page, tablet }) => {
  await tablet.scanWithReader(buildBoardingPass());
  await expect(page.getByText('Isabel Ferreira')).toBeVisible();

  await tablet.navigateTo('/desk');

  await expect(getReadyBadge(page)).toBeVisible();
  await expect(getResultSheet(page)).toBeHidden();
});

test('the developer panel turns the stand-in reader off', async ({ page, tablet }) => {
  await tablet.openApp('/desk?panel=visible');
  await expect(getReadyBadge(page)).toBeVisible();

  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('button', { name: 'Reader on' }).click();

  await expect(page.getByText('GateScan 2D is disconnected')).toBeVisible();
});
