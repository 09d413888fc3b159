import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

const SCANNER_FLEX = 1.36;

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
  // The scanner keeps its position in the tree, so that rotating does not restart the camera.
  return (
    <View className="flex-1 flex-row gap-6">
      <Column flex={SCANNER_FLEX}>
        {scanner}
        {!isWide && admissions}
      </Column>
      {isWide && <Column flex={1}>{admissions}</Column>}
    </View>
  );
}
