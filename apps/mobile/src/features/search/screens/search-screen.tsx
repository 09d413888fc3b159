import { useRouter } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ActiveFilters, FilterButton, hasFilters } from '@/shared/components/filters';
import { EmptyState, PagedList, Screen, SearchField, TwoPane } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useHasRole } from '@/store';

import { ExportButton } from '../components/export-button';
import { SearchEmptyState } from '../components/search-empty-state';
import { SearchResultRow } from '../components/search-result-row';
import { VisitPane } from '../components/visit-pane';
import { useSearch } from '../lib/use-search';
import { useVisitSelection } from '../lib/use-visit-selection';

const MAX_TEXT_LENGTH = 100;

export function SearchScreen() {
  const { t } = useTranslation('search');
  const router = useRouter();
  const { isWide } = useLayout();
  const canExport = useHasRole('supervisor');
  const { text, setText, params, query, filterProps } = useSearch();
  const searchKey = JSON.stringify(params);
  const firstResults = query.currentData?.pages[0]?.items;
  const { selectedId, selectVisit } = useVisitSelection(searchKey, firstResults);

  function openVisit(visitId: string) {
    Keyboard.dismiss();
    if (isWide) selectVisit(visitId);
    else router.push(`/visits/${visitId}`);
  }

  const list = (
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
      <PagedList
        // A new search starts at the top.
        key={searchKey}
        query={query}
        keepsPreviousData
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
    </>
  );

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
      <TwoPane
        list={list}
        detail={selectedId && <VisitPane key={selectedId} visitId={selectedId} />}
        placeholder={
          <EmptyState
            icon={Ticket}
            tone="neutral"
            title={t('placeholder.title')}
            message={t('placeholder.message')}
          />
        }
      />
    </Screen>
  );
}
