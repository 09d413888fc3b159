import type { ReactNode } from 'react';

import { List } from '@/shared/components/ui';

import { CardRow, useCardRows } from './card-row';

type CardGridProps<Item> = {
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  onRefresh: () => void;
  isRefreshing: boolean;
};

/** Virtualizes whole rows, so that the cards of a row share its height. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  ...refreshProps
}: CardGridProps<Item>) {
  const rows = useCardRows(items);

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.map((item) => item.id).join()}
      renderItem={({ item: row }) => (
        <CardRow renderCell={(columnIndex) => row[columnIndex] && renderCard(row[columnIndex])} />
      )}
      {...refreshProps}
    />
  );
}
