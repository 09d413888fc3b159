import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

import { Dialog } from './dialog';
import { HeadingSkeleton, ListSkeleton, Skeleton } from './skeleton';
import { TwoPane } from './two-pane';

const SKELETON_ROW_COUNT = 4;

function DetailSkeleton() {
  return (
    <View className="flex-1 p-6">
      <HeadingSkeleton />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="h-14 flex-row items-end justify-between border-b border-divider pb-4"
        >
          <Skeleton className="h-3.5 w-24" />
          <Skeleton className="h-3.5 w-32" />
        </View>
      ))}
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
