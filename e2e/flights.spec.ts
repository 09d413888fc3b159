import type { Page } from '@playwright/test';

import { createVisit, expect, setFlight, type Tablet, test } from './support';

const getRow = (page: Page, flight: string) => page.getByRole('button', { name: flight });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openFlights(tablet: Tablet, role: 'agent' | 'supervisor') {
  await tablet.signIn(role);
  await tablet.navigateTo('/flights');
}

async function addFlight(page: Page, flightNo: string) {
  await getButton(page, 'Add flight').click();
  await page.getByRole('textbox', { name: 'Flight number' }).fill(flightNo);
  await getButton(page, 'Scheduled time').click();
  await page.locator('input[maxlength="2"]').first().fill('19');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
}

test('a boarding call reaches the board live and lists its customers', async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server, { guestsFree: 1 });
  await openFlights(tablet, 'agent');
  await expect(getRow(page, 'A7 412')).toContainText('B32');

  await setFlight(server, {
    flightNo: 'A7412',
    sched: '2027-05-12T15:45:00Z',
    status: 'boarding',
    gate: 'C7',
  });

  await expect(getRow(page, 'A7 412')).toContainText(/New gate.*C7.*Boarding/);
  await getRow(page, 'A7 412').click();
  await expect(page.getByRole('dialog', { name: 'A7 412 to JFK' })).toContainText(
    /2 people in the lounge.*Isabel Ferreira/,
  );
});

test('a supervisor adds a flight in the lounge’s time', async ({ page, tablet, server }) => {
  await openFlights(tablet, 'supervisor');

  await addFlight(page, 'a7 77');

  await expect(getRow(page, 'A7 77')).toContainText('19:00');
  expect(
    await server.queryRows("SELECT sched FROM flight_statuses WHERE flight_no = 'A777'"),
  ).toEqual([{ sched: new Date('2027-05-12T18:00:00Z') }]);
});

test('adding a listed flight again is refused', async ({ page, tablet }) => {
  await openFlights(tablet, 'supervisor');

  await addFlight(page, 'A7412');

  await expect(page.getByText('This flight is already listed')).toBeVisible();
});
