import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';

import { ListSkeleton } from './skeleton';

type ListProps<Item> = FlashListProps<Item> & { isRefreshing?: boolean; isLoadingMore?: boolean };

export function List<Item>({
  isRefreshing = false,
  isLoadingMore,
  onEndReached,
  ...props
}: ListProps<Item>) {
  const isFocused = useIsFocused();
  return (
    <FlashList
      refreshing={isRefreshing}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Lists are newest first: a row inserted at the top must be visible, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
      ListFooterComponent={isLoadingMore ? <ListSkeleton rowCount={2} /> : null}
      // The rows of a hidden screen can measure 0, so its list would load every page.
      onEndReached={isFocused ? onEndReached : undefined}
      {...props}
    />
  );
}
