import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReviewList } from '@/shared/api';
import {
  Banner,
  Button,
  EmptyState,
  HeaderAction,
  LabelWithHint,
  List,
  QueryState,
  Screen,
} from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';

import { AcceptVisitDialog } from '../components/accept-visit-dialog';
import { AcceptVisitsDialog } from '../components/accept-visits-dialog';
import { ReviewRow } from '../components/review-row';
import { VoidVisitDialog } from '../components/void-visit-dialog';
import { useReview } from '../lib/use-review';

type Review = ReturnType<typeof useReview>;

function EmptyReview() {
  const { t } = useTranslation('review');
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => openTab('/desk') }}
    />
  );
}

function FlaggedVisits({ list, review }: { list: ReviewList; review: Review }) {
  const { t } = useTranslation('review');
  const { items, totalCount } = list;
  return (
    <>
      {totalCount > items.length && (
        <Banner message={t('truncated', { shownCount: items.length })} />
      )}
      <List
        {...review.pullToRefresh}
        data={items}
        keyExtractor={(item) => item.visit.id}
        renderItem={({ item }) => (
          <ReviewRow
            item={item}
            isSelected={review.selectedVisits.includes(item.visit)}
            onToggle={() => review.toggleVisit(item.visit.id)}
            onAccept={() => review.setDialog({ kind: 'accept', item })}
            onVoid={() => review.setDialog({ kind: 'void', visit: item.visit })}
          />
        )}
      />
    </>
  );
}

function SelectionBar({ review }: { review: Review }) {
  const { t } = useTranslation('review');
  const visits = review.selectedVisits;
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
      <View className="min-w-44 flex-1 flex-row">
        <LabelWithHint
          label={t('bulk.selected', { count: visits.length })}
          hint={review.hasExcludedVisits ? t('bulk.excluded') : undefined}
        />
      </View>
      <Button
        label={t('bulk.action', { count: visits.length })}
        onPress={() => review.setDialog({ kind: 'acceptSelected', visits })}
      />
    </View>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation('review');
  const review = useReview();
  const { dialog, isAllSelected, query } = review;
  const totalCount = query.currentData?.totalCount;
  const closeDialog = () => review.setDialog(null);

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      subtitle={totalCount ? t('count', { count: totalCount }) : undefined}
      actions={
        review.canSelectAll && (
          <HeaderAction
            variant="neutral"
            icon={isAllSelected ? X : ListChecks}
            label={t(isAllSelected ? 'clearSelection' : 'selectAll')}
            onPress={review.toggleAll}
          />
        )
      }
      footer={review.selectedVisits.length > 0 && <SelectionBar review={review} />}
    >
      <QueryState query={query} isEmpty={({ items }) => items.length === 0} empty={<EmptyReview />}>
        {(list) => <FlaggedVisits list={list} review={review} />}
      </QueryState>
      {dialog?.kind === 'accept' && (
        <AcceptVisitDialog
          visit={dialog.item.visit}
          duplicateOf={dialog.item.duplicateOf}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'acceptSelected' && (
        <AcceptVisitsDialog visits={dialog.visits} onClose={closeDialog} />
      )}
      {dialog?.kind === 'void' && <VoidVisitDialog visit={dialog.visit} onClose={closeDialog} />}
    </Screen>
  );
}
