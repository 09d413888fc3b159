import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderScreen } from '@/testing/render-screen';

import { Button, Dialog, Text } from '.';

/** The test window is 1,334 high. */
async function renderDialogAboveKeyboard(keyboardHeight: number) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: true, height: keyboardHeight }));
  await renderScreen(
    <Dialog
      isVisible
      title="Example"
      onClose={jest.fn()}
      footer={<Button label="Save" onPress={jest.fn()} />}
    >
      <Text>Content</Text>
    </Dialog>,
  );
  await screen.findByText('Content');
}

test('scrolls the focused field into view when the keyboard shrinks the dialog', async () => {
  await renderDialogAboveKeyboard(400);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_parent, onMeasure) => onMeasure(0, 500, 300, 52),
  });
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 380 });
});

test('keeps the footer above a keyboard that leaves room for it', async () => {
  await renderDialogAboveKeyboard(400);

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('shows only the content above a keyboard that leaves little room', async () => {
  await renderDialogAboveKeyboard(1150);

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
