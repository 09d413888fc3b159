import { expect, PASSWORD, test } from './support';

const NEW_PASSWORD = 'a new long password';

test('a disabled user is signed out at once', async ({ page, tablet, createTablet }) => {
  const desk = await createTablet();
  await desk.signIn('agent');
  await tablet.signIn('admin');
  await tablet.navigateTo('/users');

  await page.getByRole('button', { name: /Elena Rossi/ }).click();
  await page.getByRole('button', { name: 'Disable', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disable' }).click();

  await expect(desk.page.getByText('Account disabled')).toBeVisible();
});

test('a failed invitation is shown and can be sent again', async ({ page, tablet, server }) => {
  await server.setMailRejection(true);
  await tablet.signIn('admin');
  await tablet.navigateTo('/users');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mei Tanaka');
  await page.getByLabel('E-mail', { exact: true }).fill('mei@example.com');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('The code did not reach the mail server')).toBeVisible();

  await server.setMailRejection(false);
  await page.getByRole('button', { name: 'Resend invitation' }).click();

  await expect(page.getByText('The invitation code works until')).toBeVisible();
  expect(await server.listMail()).toMatchObject([{ to: 'mei@example.com' }]);
});

test('the last admin cannot be disabled', async ({ page, tablet }) => {
  await tablet.signIn('admin');
  await tablet.navigateTo('/users');

  await page.getByRole('button', { name: /Nadia Karim Administrator/ }).click();
  await page.getByRole('button', { name: 'Disable', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disable' }).click();

  await expect(page.getByText('Keep at least one active administrator.')).toBeVisible();
});

test('changing the password signs the other device out', async ({ page, tablet, createTablet }) => {
  const otherDevice = await createTablet();
  await otherDevice.signIn('agent');
  await tablet.signIn('agent');
  await tablet.navigateTo('/settings');
  await page.getByRole('button', { name: 'Change password' }).click();

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(otherDevice.page).toHaveURL(/sign-in/);
});
