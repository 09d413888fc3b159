import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer, errorResponse } from '@/store/testing';
import { renderScreen } from '@/testing/render-screen';

import { SignInScreen } from './sign-in-screen';

function renderSignIn(server = createFakeServer()) {
  return renderScreen(<SignInScreen />, { server, isSignedIn: false });
}

async function submitCredentials(email = 'elena@loungeway.example') {
  await userEvent.paste(screen.getByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('sends the trimmed e-mail address and the password', async () => {
  const { server } = await renderSignIn();

  await submitCredentials(' elena@loungeway.example ');

  await waitFor(() =>
    expect(server.getRequests('POST /auth/login')).toMatchObject([
      { body: { email: 'elena@loungeway.example', password: 'correct horse' } },
    ]),
  );
});

test('rejects a malformed e-mail address without a request', async () => {
  const { server } = await renderSignIn();

  await submitCredentials('elena');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/login')).toEqual([]);
});

test.each([
  [401, 'wrongCredentials', 'Wrong credentials'],
  [403, 'accountDisabled', 'Account disabled'],
  [429, 'tooManyAttempts', 'Too many attempts. Wait a few minutes.'],
])('status %i with code %s shows "%s"', async (status, code, expectedMessage) => {
  const server = createFakeServer();
  server.on('POST /auth/login', () => errorResponse(status, code));
  await renderSignIn(server);

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an unreachable server shows that a connection is needed', async () => {
  const { server } = await renderSignIn();
  server.setOffline(true);

  await submitCredentials();

  expect(await screen.findByText('Connection needed to sign in')).toBeOnTheScreen();
});

test('links to the invitation screen', async () => {
  await renderSignIn();

  await userEvent.press(screen.getByRole('button', { name: 'I have an invitation code' }));

  expect(screen).toHavePathname('/invitation');
});
