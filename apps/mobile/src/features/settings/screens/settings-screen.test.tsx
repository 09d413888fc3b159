import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { palettes } from '@/shared/theme';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { SettingsScreen } from './settings-screen';

test('choosing Dark applies the dark palette', async () => {
  await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Settings')).toHaveStyle({ color: palettes.dark.ink });
});

test('choosing Español translates the screen', async () => {
  await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test('the verdict sound is previewed only when it is turned on', async () => {
  const { device } = await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('switch', { name: 'Verdict sound', checked: true }));
  await userEvent.press(screen.getByRole('switch', { name: 'Verdict sound', checked: false }));

  expect(device.sounds).toEqual(['success']);
});

test('Switch lounge opens Lounge Select', async () => {
  await renderScreen(<SettingsScreen />);

  await pressControl(/Switch lounge/);

  expect(screen).toHavePathname('/select-lounge');
});

test('changing the password closes its dialog', async () => {
  const { server } = await renderScreen(<SettingsScreen />);
  server.on('POST /auth/password', {});
  await pressControl(/Change password/);
  fireEvent.changeText(screen.getByLabelText('Current password'), 'old passphrase');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a longer passphrase');

  await pressControl('Save');

  await screen.findByText('Password changed');
  expect(screen.queryByLabelText('New password')).toBeNull();
});

test('signing out while online asks nothing', async () => {
  await renderScreen(<SettingsScreen />);

  await pressControl('Sign out');

  await waitFor(() => expect(screen.queryByText('Elena Rossi')).toBeNull());
});

test('cancelling the offline warning keeps the session', async () => {
  const { device } = await renderScreen(<SettingsScreen />);
  act(() => device.setOnline(false));
  await pressControl('Sign out');
  await screen.findByText('Sign out while offline?');

  await pressControl('Cancel');

  expect(screen.getByText('Elena Rossi')).toBeOnTheScreen();
});

test('confirming the offline warning ends the session', async () => {
  const { device } = await renderScreen(<SettingsScreen />);
  act(() => device.setOnline(false));
  await pressControl('Sign out');

  await pressControl('Sign out anyway');

  await waitFor(() => expect(screen.queryByText('Elena Rossi')).toBeNull());
});
