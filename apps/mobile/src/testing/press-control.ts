import { screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits for the control and presses it. Of several, it takes the last: the topmost dialog's. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1)!);
}
