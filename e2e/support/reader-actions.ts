import { expect } from '@playwright/test';

import type { Tablet } from './tablet';

/** Pairs the stand-in Bluetooth reader and stays on Devices. */
export async function pairReader(tablet: Tablet): Promise<void> {
  const { page } = tablet;
  await tablet.navigateTo('/devices');
  await page.getByRole('button', { name: 'Search for readers' }).click();
  await page.getByRole('button', { name: 'Pair GateScan 2D' }).click();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
}
