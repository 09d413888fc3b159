import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useLayout } from '@/shared/lib/use-layout';

import { Dialog } from './dialog';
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
