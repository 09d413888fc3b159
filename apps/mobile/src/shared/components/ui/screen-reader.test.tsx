import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderScreen } from '@/testing/render-screen';

import { Button, Dialog, TextInput } from '.';

function DialogExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Dialog isVisible={isOpen} title="Example" onClose={() => setIsOpen(false)} />
    </>
  );
}

async function openDialogWithScreenReader() {
  await renderScreen(<DialogExample />);
  const [, onChange] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([eventName]) => eventName === 'screenReaderChanged');
  act(() => onChange(true));
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

test('an open dialog hides the screen behind it from a screen reader', async () => {
  await openDialogWithScreenReader();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('closing the dialog exposes the screen again', async () => {
  await openDialogWithScreenReader();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('a field error is announced only on iOS, which has no live regions', async () => {
  await renderScreen(<TextInput label="Name" error="Enter a name" />);

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  const expectedMessages = Platform.OS === 'ios' ? ['Enter a name'] : [];
  expect(calls.map(([message]) => message)).toEqual(expectedMessages);
});
