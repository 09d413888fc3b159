import { describeScreen } from '../support';

describeScreen('lounges', {
  url: '/lounges',
  lounge: null,
  getContent: (page) => page.getByText('3 lounges'),
  requestPath: '/lounges',
  states: {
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
  },
});

describeScreen('invitation', {
  url: '/invitation',
  role: null,
  getContent: (page) => page.getByText('Choose your password'),
});

describeScreen('change-password', {
  url: '/change-password',
  getContent: (page) => page.getByLabel('Current password'),
});
