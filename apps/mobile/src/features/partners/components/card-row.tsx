import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

const THREE_COLUMN_MIN_WIDTH = 1180;

function useColumnCount(): number {
  const { isTablet } = useLayout();
  const { width } = useWindowDimensions();
  if (!isTablet) return 1;
  return width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
}

/** Splits `items` into rows of as many cards as the window fits. */
export function useCardRows<Item>(items: readonly Item[]): Item[][] {
  const columnCount = useColumnCount();
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Columns of equal width and height. A short row keeps its empty columns. */
export function CardRow({ renderCell }: { renderCell: (columnIndex: number) => ReactNode }) {
  return (
    <View className="flex-row gap-4 pb-4">
      {Array.from({ length: useColumnCount() }, (_, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}
