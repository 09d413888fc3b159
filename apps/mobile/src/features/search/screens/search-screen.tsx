import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActiveFilters, FilterButton, hasFilters } from '@/shared/components/filters';
import { PagedList, Screen, SearchField, Text, TwoPane } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useHasRole, useLounge } from '@/store';

import { ExportButton } from '../components/export-button';
import { SearchEmptyState } from '../components/search-empty-state';
import { SearchResultRow } from '../components/search-result-row';
import { VisitPane, VisitPaneSkeleton } from '../components/visit-pane';
import { useSearch } from '../lib/use-search';
import { useVisitSelection } from '../lib/use-visit-selection';

const MAX_TEXT_LENGTH = 100;

export function SearchScreen() {
  const { t } = useTranslation('search');
  const router = useRouter();
  const { isWide } = useLayout();
  const lounge = useLounge();
  const canExport = useHasRole('supervisor');
  const { text, setText, params, query, listedResults, filterProps } = useSearch();
  const searchKey = JSON.stringify(params);
  const firstResults = query.currentData?.pages[0]?.items;
  const { selectedId, selectVisit } = useVisitSelection(searchKey, firstResults);
  const hasOtherTimeZone = listedResults?.some((result) => result.timezone !== lounge.timezone);

  function openVisit(visitId: string) {
    Keyboard.dismiss();
    if (isWide) selectVisit(visitId);
    else router.push(`/visits/${visitId}`);
  }

  const toolbar = (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          value={text}
          onChange={setText}
          placeholder={t('fieldPlaceholder')}
          maxLength={MAX_TEXT_LENGTH}
          className="flex-1"
        />
        <FilterButton {...filterProps} />
      </View>
      <ActiveFilters {...filterProps} />
    </>
  );

  const list = (
    <PagedList
      // A new search starts at the top.
      key={searchKey}
      query={query}
      keepsPreviousData
      ListHeaderComponent={
        hasOtherTimeZone ? (
          <Text variant="caption" color="muted" className="pb-1 text-right">
            {t('localTimes')}
          </Text>
        ) : null
      }
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => (
        <SearchResultRow
          result={item}
          today={filterProps.today}
          isSelected={item.id === selectedId}
          onPress={() => openVisit(item.id)}
        />
      )}
      empty={
        <SearchEmptyState
          hasText={params.query !== ''}
          hasFilters={hasFilters(filterProps.filters)}
          onClearFilters={() => filterProps.onChange({})}
        />
      }
    />
  );

  function renderDetail() {
    if (!listedResults) return query.isFetching && <VisitPaneSkeleton />;
    if (listedResults.length === 0 || !selectedId) return null;
    return <VisitPane key={selectedId} visitId={selectedId} />;
  }

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      actions={
        canExport && (
          <ExportButton
            params={params}
            today={filterProps.today}
            isDisabled={!firstResults?.length}
          />
        )
      }
    >
      <TwoPane toolbar={toolbar} list={list} detail={renderDetail()} />
    </Screen>
  );
}
