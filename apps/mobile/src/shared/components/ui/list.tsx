import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { ListSkeleton } from './skeleton';

type ListProps<Item> = FlashListProps<Item> & { isRefreshing?: boolean; isLoadingMore?: boolean };

export function List<Item>({ isRefreshing = false, isLoadingMore, ...props }: ListProps<Item>) {
  return (
    <FlashList
      refreshing={isRefreshing}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Lists are newest first: a row inserted at the top must be visible, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={2} /> : null}
      {...props}
    />
  );
}
