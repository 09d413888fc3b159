import { expect, test } from './support';

const UNCONFIGURED_LOUNGE = 'Summit Lounge';

test('acceptance 1: an admin who selects a lounge without a location is prompted to set it', async ({
  page,
  tablet,
}) => {
  await tablet.signIn('admin', null);

  await page.getByRole('button', { name: UNCONFIGURED_LOUNGE }).click();

  await expect(page.getByRole('button', { name: 'Set location' })).toBeVisible();
  await tablet.openApp('/desk');
  await expect(page).toHaveURL(/\/select-lounge/);
});

test('acceptance 2: an agent who selects a lounge without a location is told that it is not configured', async ({
  page,
  tablet,
}) => {
  await tablet.signIn('agent', null);

  await page.getByRole('button', { name: UNCONFIGURED_LOUNGE }).click();

  await expect(page.getByText('Lounge not configured – contact administrator')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set location' })).toBeHidden();
  await expect(page).toHaveURL(/\/select-lounge/);
});

test('saving a location stores the fix with a 500 m radius and unlocks the desk', async ({
  page,
  server,
  tablet,
}) => {
  await tablet.signIn('admin', null);
  await tablet.setLocationFix({ latitude: 39.8561, longitude: -104.6737, accuracy: 35 });
  await page.getByRole('button', { name: UNCONFIGURED_LOUNGE }).click();
  await page.getByRole('button', { name: 'Set location' }).click();

  await page.getByRole('button', { name: 'Save location' }).click();

  await expect(page).toHaveURL(/\/select-lounge/);
  await expect(page.getByText('No location')).toBeHidden();
  await page.getByRole('button', { name: UNCONFIGURED_LOUNGE }).click();
  await expect(page).toHaveURL(/\/desk/);
  expect(
    await server.queryRows('SELECT lat, lng, radius_m FROM lounges WHERE name = $1', [
      UNCONFIGURED_LOUNGE,
    ]),
  ).toEqual([{ lat: 39.8561, lng: -104.6737, radius_m: 500 }]);
});

test('switching lounge opens the desk of the other lounge', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: 'Switch lounge' }).click();

  await page.getByRole('button', { name: 'Harbour Lounge' }).click();

  await expect(page.getByRole('heading', { name: 'Harbour Lounge' })).toBeVisible();
});

test('a signed-out tablet stays signed out after a restart', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  await tablet.navigateTo('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/sign-in/);

  await tablet.openApp('/desk');

  await expect(page).toHaveURL(/\/sign-in/);
});

test('the chosen language survives a restart', async ({ page, tablet }) => {
  await tablet.signIn('agent');
  await tablet.navigateTo('/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes(String.raw`\"es\"`));

  await tablet.restartApp();

  await expect(page.getByRole('tab', { name: 'Mostrador' })).toBeVisible();
});
