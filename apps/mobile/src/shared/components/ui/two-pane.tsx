import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

export const IsDetailPaneContext = createContext(false);

type TwoPaneProps = {
  list: ReactNode;
  detail: ReactNode;
  /** Shown while `detail` is empty. */
  placeholder?: ReactNode;
};

/** Shows only `list` on narrow windows, where the caller opens the detail as a screen or dialog. */
export function TwoPane({ list, detail, placeholder }: TwoPaneProps) {
  const { isWide } = useLayout();
  return (
    <View className="flex-1 flex-row gap-6">
      <View className={isWide ? 'w-[42%] gap-3' : 'flex-1 gap-3'}>{list}</View>
      {isWide && (
        <View className="mb-4 flex-1 overflow-hidden rounded-card border border-divider bg-surface">
          <IsDetailPaneContext value>{detail || placeholder}</IsDetailPaneContext>
        </View>
      )}
    </View>
  );
}
