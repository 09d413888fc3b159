import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, createFakeServer, errorResponse } from '@/store/testing';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';
import { setWindowWidth, WINDOW_WIDTHS } from '@/testing/set-window-width';

import { UsersScreen } from './users-screen';

const ACCOUNT = {
  active: true,
  hasPassword: true,
  invitation: null,
  createdAt: '2027-01-05T09:00Z',
};
const INES = { ...buildUser({ id: 'ines', name: 'Inés Duarte' }), ...ACCOUNT };
const OMAR = { ...buildUser({ id: 'omar', name: 'Omar Haddad' }), ...ACCOUNT };

beforeEach(() => setWindowWidth(WINDOW_WIDTHS.phone));

async function renderUsers() {
  const server = createFakeServer({ role: 'admin' });
  server.on('GET /users', [INES, OMAR]);
  await renderScreen(<UsersScreen />, { server });
  await screen.findByText('2 active');
  return server;
}

async function submitInvitation() {
  await userEvent.press(screen.getByRole('button', { name: 'Invite' }));
  await userEvent.paste(screen.getByLabelText('Name'), 'Mei Tanaka');
  await userEvent.paste(screen.getByLabelText('E-mail'), 'mei@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

test('search ignores accents', async () => {
  await renderUsers();

  await userEvent.paste(screen.getByPlaceholderText('Name or e-mail'), 'ines');

  expect(screen.getByRole('button', { name: /Inés Duarte/ })).toBeOnTheScreen();
  expect(screen.queryByText('Omar Haddad')).not.toBeOnTheScreen();
});

test('the only lounge is assigned to an invited agent by default', async () => {
  const server = await renderUsers();

  await submitInvitation();

  await waitFor(() =>
    expect(server.getRequests('POST /users')).toMatchObject([
      { body: { role: 'agent', loungeIds: [server.data.lounges[0].id] } },
    ]),
  );
});

test('an address that is taken is reported on its field', async () => {
  const server = await renderUsers();
  const fieldErrors = [{ field: 'email', code: 'emailTaken', message: '' }];
  server.on('POST /users', () => errorResponse(422, 'invalidInput', { fieldErrors }));

  await submitInvitation();

  expect(await screen.findByText('Another user has this e-mail address')).toBeOnTheScreen();
});

test('an offline invitation keeps what was typed', async () => {
  const server = await renderUsers();
  server.setOffline(true);

  await submitInvitation();

  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mei Tanaka');
});

test('a form keeps editing its user after a rotation', async () => {
  setWindowWidth(WINDOW_WIDTHS.landscape);
  const server = await renderUsers();
  server.on('PUT /users/:userId', INES);
  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

  await act(async () => setWindowWidth(WINDOW_WIDTHS.portrait));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(server.getRequests('PUT /users/:userId')).toHaveLength(1));
});

test('after a conflict, saving again keeps the edits of both admins', async () => {
  const server = await renderUsers();
  await pressControl(/Inés Duarte/);
  await pressControl('Edit');
  await pressControl('Skyline Lounge', 'checkbox');
  server.on('GET /users', [{ ...INES, role: 'supervisor' }, OMAR]);
  server.on('PUT /users/:userId', () => errorResponse(409, 'userChanged'));
  await pressControl('Save');
  await screen.findByText(/Someone else changed this user/);

  await pressControl('Save');

  await waitFor(() =>
    expect(server.getRequests('PUT /users/:userId')).toMatchObject([
      { body: { expectedValues: { role: 'agent' } } },
      { body: { role: 'supervisor', loungeIds: [], expectedValues: { role: 'supervisor' } } },
    ]),
  );
});
