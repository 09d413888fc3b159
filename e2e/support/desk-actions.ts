import { expect, type Page } from '@playwright/test';

import { buildBoardingPass } from './boarding-pass';
import { getButton, pressButton } from './controls';
import type { Tablet } from './tablet';

export function getResultSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Validation result' });
}

export async function expectVerdict(page: Page, verdict: string): Promise<void> {
  const heading = getResultSheet(page).getByRole('heading', { name: verdict, exact: true });
  await expect(heading).toBeVisible();
}

export async function confirmAdmission(page: Page): Promise<void> {
  await pressButton(page, 'Admit customer');
  await expect(getResultSheet(page)).toBeHidden();
}

/** Scans a pass on Front Desk and admits its holder. */
export async function admitPass(tablet: Tablet, pass = buildBoardingPass()): Promise<void> {
  await tablet.presentScan(pass);
  await confirmAdmission(tablet.page);
}

/** Waits for the header's sync indicator to read `status`, such as "Synced" or "1 pending". */
export async function expectSyncStatus(page: Page, status: string): Promise<void> {
  // The queue's back-off can reach 30 s.
  await expect(page.getByRole('button', { name: `Sync: ${status}` })).toBeVisible({
    timeout: 45_000,
  });
}

export async function expectOccupancy(page: Page, occupied: number): Promise<void> {
  await expect(page.getByRole('img', { name: `Occupancy ${occupied} of` })).toBeVisible();
}

/** Restarts the app while an admission is waiting for a server that never received it. */
export async function interruptAdmission(tablet: Tablet): Promise<void> {
  const { page } = tablet;
  const isVisitsUrl = (url: URL) => url.pathname === '/visits';
  await page.route(isVisitsUrl, () => undefined);
  await tablet.presentScan(buildBoardingPass());
  const admitButton = getButton(page, 'Admit customer');
  await admitButton.hover();
  // A paused clock keeps the submission from timing out before the restart.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  const request = page.waitForRequest((candidate) => isVisitsUrl(new URL(candidate.url())));
  await admitButton.dispatchEvent('click');
  await request;
  await page.goto('about:blank');
  await page.clock.resume();
  await page.unroute(isVisitsUrl);
  await tablet.restartApp();
}
