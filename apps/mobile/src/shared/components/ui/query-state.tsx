import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/shared/lib/use-error-message';
import { useIsConnected } from '@/shared/platform';

import { Banner, OfflineBanner } from './banner';
import { ListSkeleton } from './skeleton';
import { ErrorState } from './states';
import { IsDetailPaneContext } from './two-pane';

/** The part of an RTK Query result that decides what is shown. */
export type QueryResult<Data> = {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
};

type QueryStateProps<Data> = {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Keeps the previous arguments' result on screen while the next one loads. */
  keepsPreviousData?: boolean;
  children: (data: Data) => ReactNode;
};

type StaleDataBannerProps = { query: QueryResult<unknown>; hasFailed: boolean };

function StaleDataBanner({ query, hasFailed }: StaleDataBannerProps) {
  const { t } = useTranslation('common');
  const isConnected = useIsConnected();
  const isDetailPane = useContext(IsDetailPaneContext);
  const kind = hasFailed ? getErrorKind(query.error) : null;
  if (!isConnected || kind === 'offline') {
    // The list beside a detail pane already shows this banner.
    return isDetailPane ? null : <OfflineBanner updatedAt={query.fulfilledTimeStamp} />;
  }
  if (!kind) return null;
  return (
    <Banner
      tone="danger"
      message={t(`errors.${kind}.message`)}
      action={{ label: t('actions.retry'), onPress: query.refetch }}
    />
  );
}

/** Renders a query's loading, error, empty and stale states, and `children` for its data. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  isEmpty,
  empty,
  keepsPreviousData = false,
  children,
}: QueryStateProps<Data>) {
  const hasFailed = query.error !== undefined && !query.isFetching;
  const data = keepsPreviousData && !hasFailed ? query.data : query.currentData;

  if (data === undefined) {
    return hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <StaleDataBanner query={query} hasFailed={hasFailed} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
