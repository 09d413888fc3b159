import { renderHook } from '@testing-library/react-native';

import type { SearchResult } from '@/shared/api';

import { useVisitSelection } from './use-visit-selection';

type Search = { searchKey: string; ids: string[] };

async function getSelectionAfter(nextSearch: Search) {
  const { result, rerender } = await renderHook(
    ({ searchKey, ids }: Search) =>
      useVisitSelection(searchKey, ids.map((id) => ({ id })) as SearchResult[]),
    { initialProps: { searchKey: 'lund', ids: ['first', 'second'] } },
  );
  await rerender(nextSearch);
  return result.current.selectedId;
}

test('a refetch that lists a newer visit keeps the selection', async () => {
  expect(await getSelectionAfter({ searchKey: 'lund', ids: ['newer', 'first'] })).toBe('first');
});

test('a new search selects its first result', async () => {
  expect(await getSelectionAfter({ searchKey: 'sato', ids: ['other'] })).toBe('other');
});

test('a search without results selects nothing', async () => {
  expect(await getSelectionAfter({ searchKey: 'zzz', ids: [] })).toBeUndefined();
});
