import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/testing/render-screen';

import { QueryState } from './query-state';
import { Text } from './text';

const networkError = {
  status: null,
  code: 'networkError',
  message: '',
  fieldErrors: [],
  body: null,
};

function renderQuery(query: object) {
  return renderScreen(
    <QueryState<string[]>
      query={{ isFetching: false, refetch: jest.fn(), ...query }}
      isEmpty={(names) => names.length === 0}
      empty={<Text>No names</Text>}
    >
      {(names) => <Text>{names.join()}</Text>}
    </QueryState>,
  );
}

test('shows a skeleton instead of the result of previous arguments', async () => {
  await renderQuery({ isFetching: true, data: ['Aurora'] });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  await renderQuery({ currentData: [] });

  expect(screen.getByText('No names')).toBeOnTheScreen();
});

test('Retry refetches a failed query', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: networkError, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows cached data with its age while offline', async () => {
  const fulfilledTimeStamp = Date.now() - 49 * 60 * 60_000;

  await renderQuery({ error: networkError, currentData: ['Aurora'], fulfilledTimeStamp });

  expect(screen.getByText('Offline. Last updated 2 days ago.')).toBeOnTheScreen();
  expect(screen.getByText('Aurora')).toBeOnTheScreen();
});

test('marks loaded data as soon as the device loses its network', async () => {
  const { device } = await renderQuery({ currentData: ['Aurora'] });

  act(() => device.setOnline(false));

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
