import { userEvent, waitFor } from '@testing-library/react-native';
import { act, screen } from 'expo-router/testing-library';

import type { Role } from '@/shared/api';
import { createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { buildVisitDetail, VISIT_ID } from '../testing/builders';
import { VisitDetailScreen } from './visit-detail-screen';

const DETAIL_ROUTE = 'GET /visits/:visitId/detail';
const CORRECT_ROUTE = 'POST /visits/:visitId/correct';
const LOCKED_DETAIL = buildVisitDetail(undefined, {
  billing: {
    ...buildVisitDetail().billing!,
    state: 'closed',
    statementNumber: 'ST-0007',
    closedAt: '2027-06-02T09:00:00Z',
  },
});

async function renderVisit(role: Role, response: object = buildVisitDetail()) {
  const server = createFakeServer({ role });
  server.on(DETAIL_ROUTE, () => response);
  server.on('GET /visits/:visitId/contract-options', { contracts: [] });
  server.on(CORRECT_ROUTE, buildVisitDetail().visit);
  const route = { route: 'visits/[visitId]', url: `/visits/${VISIT_ID}` };
  await renderScreen(<VisitDetailScreen />, { server, ...route });
  await screen.findByText(/Audit trail|No access/);
  return server;
}

async function saveCorrection(reason = 'Guest was missed') {
  await userEvent.paste(screen.getByLabelText('Reason'), reason);
  await pressControl('Save correction');
}

function listActions() {
  return ['Correct visit', 'Void visit', 'Add credit or debit'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

test('the audit trail labels each changed field', async () => {
  await renderVisit('agent');

  expect(screen.getByText('Paid guests 0 → 1')).toBeOnTheScreen();
});

test('a refusal names its reasons', async () => {
  const reasons = ['wrongAirport', 'duplicate'] as const;
  const refusal = { verdict: 'refused', state: 'refused' } as const;
  await renderVisit('agent', buildVisitDetail({ ...refusal, reasons: [...reasons] }));

  expect(screen.getByText('Wrong airport and Duplicate')).toBeOnTheScreen();
});

test('a flagged visit is not shown as billed', async () => {
  await renderVisit('agent', buildVisitDetail({ flagged: true, flagReasons: ['duplicate'] }));

  expect(screen.getByText('Not billed')).toBeOnTheScreen();
});

test('a supervisor accepts a flagged visit from its detail', async () => {
  const detail = buildVisitDetail({ flagged: true, flagReasons: ['duplicate'] });
  const server = await renderVisit('supervisor', detail);
  server.on('POST /visits/:visitId/accept', () => {
    server.on(DETAIL_ROUTE, buildVisitDetail());
    return detail.visit;
  });

  await pressControl('Accept');
  await pressControl('Bill to');
  await pressControl('Complimentary', 'radio');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Delayed flight');
  await pressControl('Accept visit');

  await waitFor(() => expect(screen.queryByText(/Awaiting review/)).toBeNull());
});

test('a visit in a closed month says why it is locked', async () => {
  await renderVisit('supervisor', LOCKED_DETAIL);

  expect(screen.getByText('Locked: May 2027 is closed')).toBeOnTheScreen();
  expect(screen.getByText(/ST-0007 was issued on 2 Jun 2027/)).toBeOnTheScreen();
});

test.each<[Role, string, string[], object]>([
  ['agent', 'open', [], buildVisitDetail()],
  ['supervisor', 'open', ['Correct visit'], buildVisitDetail()],
  ['admin', 'open', ['Correct visit', 'Void visit'], buildVisitDetail()],
  ['supervisor', 'locked', [], LOCKED_DETAIL],
  ['admin', 'locked', ['Add credit or debit'], LOCKED_DETAIL],
  ['admin', 'void', [], buildVisitDetail({ voidedAt: '2027-05-12T14:00:00Z', voidReason: 'Test' })],
])(
  'for the role %s, the actions of a visit that is %s are %j',
  async (role, _, actions, detail) => {
    await renderVisit(role, detail);

    expect(listActions()).toEqual(actions);
  },
);

test('a correction sends the new values and the reason', async () => {
  const server = await renderVisit('supervisor');

  await pressControl('Correct visit');
  await pressControl('Increase Paid guests');
  await pressControl('Paid at desk', 'radio');
  await saveCorrection();

  await waitFor(() =>
    expect(server.getRequests(CORRECT_ROUTE)).toMatchObject([
      { body: { guestsPaid: 1, guestFeeType: 'paidAtDesk', reason: 'Guest was missed' } },
    ]),
  );
});

test('a correction without a change is not sent', async () => {
  const server = await renderVisit('supervisor');

  await pressControl('Correct visit');
  await saveCorrection();

  expect(await screen.findByText(/Change the name, guests or contract/)).toBeOnTheScreen();
  expect(server.getRequests(CORRECT_ROUTE)).toEqual([]);
});

test('a correction rejected with periodClosed keeps its input', async () => {
  const server = await renderVisit('supervisor');
  server.on(CORRECT_ROUTE, () => errorResponse(423, 'periodClosed'));

  await pressControl('Correct visit');
  await pressControl('Increase Paid guests');
  await saveCorrection();

  expect(await screen.findByText(/closed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Guest was missed');
});

test('reloads when another desk changes the visit', async () => {
  const server = await renderVisit('agent');
  const changedDetail = buildVisitDetail({ revision: 2, guestsFree: 1 });
  server.on(DETAIL_ROUTE, changedDetail);

  await act(async () => server.pushLiveMessage({ type: 'visit', visit: changedDetail.visit }));

  expect(await screen.findByText('1 free')).toBeOnTheScreen();
});

test('a correction keeps a paid guest who was added while its form was open', async () => {
  const server = await renderVisit('supervisor');
  await pressControl('Correct visit');
  await pressControl('Increase Free guests');
  const changedDetail = buildVisitDetail({ revision: 2, guestsPaid: 1 });
  server.on(DETAIL_ROUTE, changedDetail);

  await act(async () => server.pushLiveMessage({ type: 'visit', visit: changedDetail.visit }));
  await screen.findByRole('radio', { name: 'Paid at desk' });
  await saveCorrection();

  await waitFor(() =>
    expect(server.getRequests(CORRECT_ROUTE)).toMatchObject([
      { body: { guestsFree: 1, guestsPaid: 1 } },
    ]),
  );
});

test('a visit of an unassigned lounge says how to get access', async () => {
  await renderVisit('admin', errorResponse(403, 'loungeNotAssigned'));

  expect(screen.getByText(/not assigned to/)).toBeOnTheScreen();
});
