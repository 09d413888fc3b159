import type { Page } from '@playwright/test';

import { expect, test } from './support';

async function openPanel(page: Page) {
  await page.getByRole('button', { name: 'Developer panel' }).click();
  return page.getByRole('dialog', { name: 'Developer panel' });
}

test.beforeEach(({ tablet }) => tablet.openApp('/?panel=visible'));

test('the developer panel signs in as a role', async ({ page }) => {
  const panel = await openPanel(page);

  await panel.getByRole('button', { name: 'Supervisor' }).click();

  await expect(page.getByRole('button', { name: 'Skyline Lounge' })).toBeVisible();
});

test('the developer panel takes the server offline', async ({ page, server }) => {
  const panel = await openPanel(page);

  await panel.getByRole('checkbox', { name: 'Offline' }).click();

  await expect(panel.getByRole('checkbox', { name: 'Offline' })).toBeChecked();
  await expect(server.signIn('agent')).rejects.toThrow();
});

test('the developer panel shows an invitation e-mail', async ({ page, server }) => {
  const admin = await server.signIn('admin');
  const user = { email: 'zoe@loungeway.example', name: 'Zoë Lund', role: 'agent' };
  await admin.post('/users', {
    ...user,
    loungeIds: [await server.findId('lounges', 'Skyline Lounge')],
  });

  const panel = await openPanel(page);

  await expect(panel.getByText(`To ${user.email}`)).toBeVisible();
});

test('the developer panel presents a pass that is admitted', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  const panel = await openPanel(page);

  await panel.getByRole('button', { name: 'Business pass' }).click();

  await expect(page.getByRole('button', { name: 'Admit customer' })).toBeEnabled();
});
