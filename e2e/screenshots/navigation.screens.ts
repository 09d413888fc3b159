import { describeScreen } from '../support';

describeScreen('more', {
  scenario: 'basic',
  url: '/more',
  getContent: (page) => page.getByText('This device'),
});

describeScreen('not-found', {
  scenario: 'basic',
  url: '/no-such-screen',
  getContent: (page) => page.getByText('This screen does not exist'),
});

describeScreen('crash', {
  scenario: 'basic',
  url: '/devices',
  // The screen expects an array, so this response makes its render throw.
  beforeOpen: ({ page }) =>
    page.route('**/lounges/*/devices', (route) => route.fulfill({ json: {} })),
  act: async ({ page, tablet }) => {
    await page.getByText('This screen stopped working').waitFor();
    // React logs the error that its boundary caught.
    tablet.warnings.length = 0;
  },
  getContent: (page) => page.getByRole('button', { name: 'Retry' }),
});
