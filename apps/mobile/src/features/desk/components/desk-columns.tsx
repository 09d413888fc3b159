import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

function Column({ flex, children }: PropsWithChildren<{ flex: number }>) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      style={{ flex }}
      contentContainerStyle={{ flexGrow: 1, gap: 16, paddingBottom: gutter }}
      alwaysBounceVertical={false}
      // By default a tap only blurs the focused input, and the wedge input refocuses at once.
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

type DeskColumnsProps = { scanner: ReactNode; admissions: ReactNode };

/** Side by side, each column scrolls by itself, so that a long list never moves the scanner. */
export function DeskColumns({ scanner, admissions }: DeskColumnsProps) {
  const { isWide } = useLayout();
  if (!isWide) {
    return (
      <Column flex={1}>
        {scanner}
        {admissions}
      </Column>
    );
  }
  return (
    <View className="flex-1 flex-row gap-6">
      <Column flex={1.36}>{scanner}</Column>
      <Column flex={1}>{admissions}</Column>
    </View>
  );
}
