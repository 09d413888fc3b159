import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { Page } from '@/shared/api';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { List } from './list';
import { type QueryResult, QueryState } from './query-state';

type PagedQuery<Item> = QueryResult<{ pages: Page<Item>[] }> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  query: PagedQuery<Item>;
  empty: ReactNode;
  keepsPreviousData?: boolean;
};

/** An infinite query as an endless list, with all of its states and pull to refresh. */
export function PagedList<Item>({
  query,
  empty,
  keepsPreviousData,
  ...listProps
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <QueryState
      query={query}
      keepsPreviousData={keepsPreviousData}
      isEmpty={({ pages }) => pages.every((page) => page.items.length === 0)}
      empty={empty}
    >
      {({ pages }) => (
        <List
          data={pages.flatMap((page) => page.items)}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          {...refreshProps}
          {...listProps}
        />
      )}
    </QueryState>
  );
}
