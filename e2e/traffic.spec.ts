import { createVisit, expect, test } from './support';

test("Traffic shows today's admissions in the hours of the lounge", async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server, { guestsFree: 1 });
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/traffic');
  await expect(page.getByText('14:00 · 1 admitted · peak 2')).toBeVisible();

  await page.getByRole('radio', { name: /^09:00/ }).click();

  await expect(page.getByText('09:00 · 0 admitted · peak 0')).toBeVisible();
});

test('the date picker opens an earlier day', async ({ page, tablet, server }) => {
  await createVisit(server, {
    capturedOffline: true,
    occurredAt: '2027-05-10T07:15:00Z',
    document: { flightDate: '2027-05-10' },
  });
  await tablet.signIn('supervisor');
  await tablet.navigateTo('/traffic');

  await page.getByRole('button', { name: /choose a day/ }).click();
  await page.getByTestId('react-native-paper-dates-day-2027-4-10').click();

  await expect(page.getByText('08:00 · 1 admitted · peak 1')).toBeVisible();
});
