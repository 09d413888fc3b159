import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Statement } from '@/shared/api';
import { Banner, List, ListSkeleton, Text } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { usePageStatementLinesInfiniteQuery } from '../lib/statement-api';
import { LineRow } from './line-row';

type StatementLinesProps = {
  partnerId: string;
  statement: Statement;
  /** Scrolls with the lines, and stays visible while they load or fail. */
  header: ReactNode;
  refetchHeader: () => unknown;
};

export function StatementLines({
  partnerId,
  statement,
  header,
  refetchHeader,
}: StatementLinesProps) {
  const { t } = useTranslation(['billing', 'common']);
  const getErrorMessage = useErrorMessage();
  const { month, currency, statementNumber, visitCount } = statement;
  const query = usePageStatementLinesInfiniteQuery({ partnerId, month, currency });
  const refreshProps = usePullToRefresh(() => Promise.all([refetchHeader(), query.refetch()]));
  const lines = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const isIncomplete = lines.length < visitCount;
  const canAdjust = statementNumber !== null;
  useRefetchOnReturn(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function renderFooter() {
    if (!isIncomplete) return null;
    if (query.isFetching) return <ListSkeleton rowCount={3} />;
    if (!query.isError) return null;
    const retry = query.hasNextPage ? query.fetchNextPage : query.refetch;
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
        className="mt-3"
      />
    );
  }

  return (
    <List
      data={lines}
      keyExtractor={(line) => line.visitId}
      renderItem={({ item }) => <LineRow line={item} currency={currency} canAdjust={canAdjust} />}
      ListHeaderComponent={
        <View className="gap-5 pb-1">
          {header}
          {visitCount > 0 && (
            <View className="gap-0.5">
              <Text role="heading" variant="section">
                {t('statement.lines')}
              </Text>
              {canAdjust && (
                <Text variant="caption" color="muted">
                  {t('statement.adjustHint')}
                </Text>
              )}
            </View>
          )}
        </View>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...refreshProps}
    />
  );
}
