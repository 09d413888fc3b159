import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, List, Skeleton } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

const THREE_COLUMN_MIN_WIDTH = 1180;
const SKELETON_ROW_COUNT = 2;

function useColumnIndexes(): number[] {
  const { isTablet } = useLayout();
  const { width } = useWindowDimensions();
  if (!isTablet) return [0];
  return width >= THREE_COLUMN_MIN_WIDTH ? [0, 1, 2] : [0, 1];
}

function GridRow({ renderCell }: { renderCell: (columnIndex: number) => ReactNode }) {
  return (
    <View className="flex-row gap-4 pb-4">
      {useColumnIndexes().map((columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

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
  const columnCount = useColumnIndexes().length;
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.map((item) => item.id).join()}
      renderItem={({ item: row }) => (
        <GridRow renderCell={(columnIndex) => row[columnIndex] && renderCard(row[columnIndex])} />
      )}
      {...refreshProps}
    />
  );
}

export function CardSkeleton() {
  return (
    <Card className="gap-5">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-[52px] w-[52px] rounded-mark" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-3/5" />
          <Skeleton className="h-3 w-1/3" />
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <Skeleton className="h-14 w-[88px]" />
        <Skeleton className="h-14 w-[88px]" />
      </View>
      <Skeleton className="mt-5 h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="mt-2 h-3 w-2/5" />
    </Card>
  );
}

export function CardGridSkeleton() {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 overflow-hidden"
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <GridRow key={rowIndex} renderCell={() => <CardSkeleton />} />
      ))}
    </View>
  );
}
