import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

export const IsDetailPaneContext = createContext(false);

type TwoPaneProps = {
  /** Controls above the list. They keep their width when the detail pane comes and goes. */
  toolbar?: ReactNode;
  list: ReactNode;
  /** While it is empty, the list's empty or error state has the whole width. */
  detail: ReactNode;
};

/** Shows only `list` on narrow windows, where the caller opens the detail as a screen or dialog. */
export function TwoPane({ toolbar, list, detail }: TwoPaneProps) {
  const { isWide } = useLayout();
  const hasDetailPane = isWide && Boolean(detail);

  return (
    <View className="flex-1 flex-row gap-6">
      <View className={hasDetailPane ? 'w-[42%] gap-3' : 'flex-1 gap-3'}>
        {toolbar ? (
          <View className={isWide && !hasDetailPane ? 'w-[42%] gap-3' : 'gap-3'}>{toolbar}</View>
        ) : null}
        {list}
      </View>
      {hasDetailPane && (
        <View className="mb-4 flex-1 overflow-hidden rounded-card border border-divider bg-surface">
          <IsDetailPaneContext value>{detail}</IsDetailPaneContext>
        </View>
      )}
    </View>
  );
}
