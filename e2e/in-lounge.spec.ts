import type { Page } from '@playwright/test';

import {
  createVisit,
  expect,
  setFlight,
  type Tablet,
  test,
  type TestServer,
  TODAY,
} from './support';

const getRow = (page: Page) => page.getByRole('button', { name: /^Isabel Ferreira.*A7 412/ });

const listVisits = (server: TestServer) => server.queryRows('SELECT * FROM visits');

async function openInLounge(tablet: Tablet) {
  await tablet.signIn('agent');
  await tablet.navigateTo('/in-lounge');
  await expect(
    tablet.page.getByRole('button', { name: 'Check out Isabel Ferreira' }),
  ).toBeVisible();
}

async function swipeRowLeft(page: Page) {
  await getRow(page).hover({ position: { x: 500, y: 30 } });
  const box = await getRow(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(box!.x + 200, box!.y + 30, { steps: 10 });
  await page.mouse.up();
}

test('a swipe checks a customer out, and Undo lets them back in', async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server);
  await openInLounge(tablet);

  await swipeRowLeft(page);
  await expect(page.getByText('The lounge is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page)).toBeVisible();
  await expect.poll(() => listVisits(server)).toMatchObject([{ state: 'open', revision: 3 }]);
});

test('a guest who arrives later is added to the visit', async ({ page, tablet, server }) => {
  await createVisit(server, { guestsFree: 1 });
  await openInLounge(tablet);

  await page.getByRole('button', { name: 'Add a guest for Isabel Ferreira' }).click();
  await page.getByRole('button', { name: 'Add 1 guest' }).click();

  await expect(page.getByText('3 of 50')).toBeVisible();
  await expect.poll(() => listVisits(server)).toMatchObject([{ guests_free: 1, guests_paid: 1 }]);
});

test('a flight change arrives live, and its departed customers are checked out together', async ({
  page,
  tablet,
  server,
}) => {
  await createVisit(server);
  await openInLounge(tablet);

  // The flight left before the check-in, so the automatic check-out does not apply.
  await setFlight(server, { flightNo: 'A7412', sched: `${TODAY}T13:00:00Z`, status: 'departed' });
  await page.getByRole('button', { name: 'Check out all departed (1)' }).click();

  await expect.poll(() => listVisits(server)).toMatchObject([{ state: 'closed' }]);
});
