import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

import { Dialog } from './dialog';
import { ListSkeleton } from './skeleton';
import { TwoPane } from './two-pane';

function DetailSkeleton() {
  return (
    <View className="flex-1 p-6">
      <ListSkeleton rowCount={5} />
    </View>
  );
}

type ListDetailProps = {
  toolbar?: ReactNode;
  list: ReactNode;
  detail: ReactNode;
  /** Shows a skeleton in the detail pane while there is no `detail`. */
  isLoading?: boolean;
  dialogTitle: string;
  onCloseDetail: () => void;
};

/** Shows `detail` beside `list` on wide windows, and in a dialog on narrow ones. */
export function ListDetail({
  detail,
  isLoading,
  dialogTitle,
  onCloseDetail,
  ...paneProps
}: ListDetailProps) {
  const { isWide } = useLayout();
  const detailPane = detail ? (
    <ScrollView contentContainerClassName="gap-4 p-6">{detail}</ScrollView>
  ) : (
    isLoading && <DetailSkeleton />
  );

  return (
    <>
      <TwoPane {...paneProps} detail={detailPane} />
      <Dialog isVisible={!isWide && Boolean(detail)} title={dialogTitle} onClose={onCloseDetail}>
        {detail}
      </Dialog>
    </>
  );
}

export function ListDetailSkeleton() {
  return <TwoPane list={<ListSkeleton />} detail={<DetailSkeleton />} />;
}
