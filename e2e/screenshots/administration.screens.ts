import { describeScreen } from '../support';

describeScreen('lounges', {
  url: '/lounges',
  lounge: null,
  getContent: (page) => page.getByText('3 lounges'),
  requestPath: '/lounges',
  states: {
    // Lounge Select would cache the list, so the delay starts before sign-in.
    loading: {
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/lounges', delayMs: 120_000 }),
      getContent: (page) => page.getByRole('progressbar'),
    },
    empty: { scenario: 'empty', getContent: (page) => page.getByText('Finish setting up') },
    detail: { act: ({ page }) => page.getByRole('button', { name: /Summit Lounge/ }).click() },
    form: { act: ({ page }) => page.getByRole('button', { name: 'Add lounge' }).click() },
  },
});

describeScreen('users', {
  url: '/users',
  getContent: (page) => page.getByText('Marcus Bell').first(),
  requestPath: '/users',
  states: {
    detail: { act: ({ page }) => page.getByRole('button', { name: /Marcus Bell/ }).click() },
    form: { act: ({ page }) => page.getByRole('button', { name: 'Invite', exact: true }).click() },
    empty: {
      act: ({ page }) => page.getByPlaceholder('Name or e-mail').fill('zzzzzz'),
      getContent: (page) => page.getByText('No one found'),
    },
    'form-offline': {
      async act({ page, tablet }) {
        await page.getByRole('button', { name: 'Invite', exact: true }).click();
        await tablet.goOffline();
      },
      getContent: (page) => page.getByText('Reconnect to save'),
    },
  },
});
