import { buildBoardingPass, describeScreen, type Tablet } from '../support';
import { admitPass, expectSyncStatus, interruptAdmission } from '../support/desk-actions';

async function queueAdmissions({ tablet }: { tablet: Tablet }) {
  await expectSyncStatus(tablet.page, 'Synced');
  await tablet.goOffline();
  await admitPass(tablet);
  await admitPass(
    tablet,
    buildBoardingPass({ customerName: 'LUND/HENRIK MR', docNumber: 'H4L8ND' }),
  );
}

describeScreen('sync', {
  scenario: 'basic',
  url: '/sync',
  getContent: (page) => page.getByText('Up to date'),
  states: {
    loading: {
      arrange: ({ page }) => page.route('**/lounges/*/visits', () => undefined),
      getContent: (page) => page.getByText('Last sync'),
    },
    error: {
      arrange: ({ server }) => server.setFaults({ pathPrefix: '/sync', refusalStatus: 500 }),
      getContent: (page) => page.getByText('Not synced yet'),
    },
    offline: {
      beforeOpen: queueAdmissions,
      getContent: (page) => page.getByRole('heading', { name: 'Pending' }),
    },
    attention: {
      beforeOpen: queueAdmissions,
      act: async ({ server, tablet }) => {
        await server.setFaults({ method: 'POST', pathPrefix: '/visits', refusalStatus: 422 });
        await tablet.goOnline();
      },
      getContent: (page) => page.getByRole('button', { name: 'Retry' }).nth(1),
    },
    question: {
      beforeOpen: ({ tablet }) => interruptAdmission(tablet),
      getContent: (page) => page.getByRole('button', { name: 'Yes, record it' }),
    },
  },
});
