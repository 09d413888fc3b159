import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

import { Dialog } from './dialog';
import { ListSkeleton } from './skeleton';
import { TwoPane } from './two-pane';

type ListDetailProps = {
  list: ReactNode;
  detail: ReactNode;
  placeholder?: ReactNode;
  dialogTitle: string;
  onCloseDetail: () => void;
};

/** Shows `detail` beside `list` on wide windows, and in a dialog on narrow ones. */
export function ListDetail({ detail, dialogTitle, onCloseDetail, ...paneProps }: ListDetailProps) {
  const { isWide } = useLayout();
  return (
    <>
      <TwoPane
        {...paneProps}
        detail={detail && <ScrollView contentContainerClassName="gap-4 p-6">{detail}</ScrollView>}
      />
      <Dialog isVisible={!isWide && Boolean(detail)} title={dialogTitle} onClose={onCloseDetail}>
        {detail}
      </Dialog>
    </>
  );
}

export function ListDetailSkeleton() {
  const detail = (
    <View className="flex-1 p-6">
      <ListSkeleton rowCount={5} />
    </View>
  );
  return <TwoPane list={<ListSkeleton />} detail={detail} />;
}
