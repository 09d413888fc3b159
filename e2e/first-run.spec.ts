import type { Page } from '@playwright/test';

import { buildBoardingPass, expect, pressButton, test } from './support';

const NEXT_MONTH_TIME = '2027-06-01T09:00:00Z';
const AGENT_EMAIL = 'mei@example.com';

test.use({ scenario: 'empty' });

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

async function chooseOption(page: Page, field: RegExp, searchText: string) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('dialog').getByPlaceholder('Search').fill(searchText);
  await page.getByRole('radio', { name: searchText }).click();
}

test('first run: an operator goes from an empty database to a closed month', async ({
  page,
  tablet,
  server,
  createTablet,
}) => {
  test.slow();
  const openLounges = () => page.getByRole('tab', { name: 'Lounges' }).click();
  await tablet.signIn('admin', null);
  await pressButton(page, 'Administration');

  await test.step('create a lounge', async () => {
    await pressButton(page, 'Add a lounge');
    await fillFields(page, { Name: 'Atrium Lounge', Airport: 'lhr', Capacity: '40' });
    await chooseOption(page, /Time zone/, 'London');
    await pressButton(page, 'Save');
  });

  await test.step('set its location', async () => {
    await tablet.setLocationFix({ latitude: 51.47, longitude: -0.45, accuracy: 20 });
    await pressButton(page, 'Set the location');
    await pressButton(page, 'Save location');
  });

  await test.step('add a partner', async () => {
    await pressButton(page, 'Add a partner');
    await fillFields(page, { Name: 'Aurora Air', Code: 'A7' });
    await pressButton(page, 'Save');
  });

  await test.step('add a contract', async () => {
    await pressButton(page, 'Add contract');
    await page.getByRole('checkbox', { name: 'Business' }).click();
    await chooseOption(page, /Currency/, 'GBP');
    await fillFields(page, {
      'Contract name': 'Business 2027',
      'Rate per visit': '40,00',
      'Paid guest fee': '25',
    });
    await pressButton(page, 'Save');
    await expect(page.getByText('Business 2027 saved')).toBeVisible();
  });

  await test.step('invite an agent', async () => {
    await openLounges();
    await pressButton(page, 'Invite staff');
    await fillFields(page, { Name: 'Mei Tanaka', 'E-mail': AGENT_EMAIL });
    await pressButton(page, 'Send invitation');
    await expect(page.getByText(`Code sent to ${AGENT_EMAIL}`)).toBeVisible();
  });

  const desk = await createTablet();
  await test.step('accept the invitation', async () => {
    const [mail] = await server.listMail();
    await desk.openApp();
    await pressButton(desk.page, 'I have an invitation code');
    await fillFields(desk.page, {
      'E-mail': AGENT_EMAIL,
      Code: /\w{4}-\w{4}-\w{4}/.exec(mail.text)[0],
      'New password': 'a long new password',
    });
    await pressButton(desk.page, 'Save and sign in');
  });

  await test.step('scan and admit', async () => {
    await desk.page.getByRole('button', { name: 'Atrium Lounge' }).click();
    await expect(desk.page.getByText('Synced')).toBeVisible();
    await desk.presentScan(buildBoardingPass());
    await pressButton(desk.page, 'Admit customer');
  });

  await expect(desk.page.getByRole('img', { name: 'Occupancy 1 of 40' })).toBeVisible();
  await expect
    .poll(() => server.queryRows('SELECT verdict, visit_rate::float FROM visits'))
    .toEqual([{ verdict: 'admitted', visit_rate: 40 }]);

  await test.step('close the month', async () => {
    await server.setTime(NEXT_MONTH_TIME);
    await tablet.setTime(NEXT_MONTH_TIME);
    await tablet.restartApp();
    await pressButton(page, 'Administration');
    await page.getByRole('tab', { name: 'Billing' }).click();
    await pressButton(page, 'Show');
    await pressButton(page, 'Close month');
    await pressButton(page, 'Close and bill');
  });

  await expect(page.getByText('May 2027 is closed for Aurora Air')).toBeVisible();
  await expect(page.getByTestId('statement-amount')).toContainText('£40.00');
});
