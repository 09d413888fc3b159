import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type PartnerMonth, useGetPartnerMonthQuery } from '@/shared/api';
import { EmptyState, QueryState, SegmentedControl } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { StatementSkeleton } from './billing-skeleton';
import { ReviewBanner } from './review-banner';
import { StatementActions } from './statement-actions';
import { StatementHeading } from './statement-heading';
import { StatementLines } from './statement-lines';
import { StatementSummary } from './statement-summary';

type StatementsProps = { partnerMonth: PartnerMonth; refetch: () => unknown };

function Statements({ partnerMonth, refetch }: StatementsProps) {
  const { t } = useTranslation('billing');
  const { formatMonth } = useFormatters();
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const { partner, month, statements, flaggedLounges } = partnerMonth;
  const statement = statements.find(({ currency }) => currency === chosenCurrency) ?? statements[0];
  const heading = (
    <>
      <StatementHeading partnerMonth={partnerMonth} statement={statement} />
      <ReviewBanner flaggedLounges={flaggedLounges} />
    </>
  );

  if (!statement) {
    return (
      <View className="flex-1 gap-5">
        {heading}
        <EmptyState
          icon={ReceiptText}
          title={t('statement.emptyTitle', { month: formatMonth(month) })}
          message={t('statement.emptyMessage')}
        />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <StatementLines
        partnerId={partner.id}
        statement={statement}
        refetchHeader={refetch}
        header={
          <>
            {heading}
            {statements.length > 1 && (
              <SegmentedControl
                label={t('statement.currency')}
                options={statements.map(({ currency }) => ({ value: currency, label: currency }))}
                value={statement.currency}
                onChange={setChosenCurrency}
                className="max-w-sm"
              />
            )}
            <StatementSummary statement={statement} />
          </>
        }
      />
      <StatementActions partnerMonth={partnerMonth} statement={statement} />
    </View>
  );
}

/** A partner's statements for one month: the detail pane of Billing, or a screen's content. */
export function PartnerMonthView({ partnerId, month }: { partnerId: string; month: string }) {
  const query = useGetPartnerMonthQuery({ partnerId, month });
  useRefetchOnReturn(query.refetch);

  return (
    <QueryState query={query} skeleton={<StatementSkeleton />}>
      {(partnerMonth) => (
        <Statements
          key={`${partnerId}/${month}`}
          partnerMonth={partnerMonth}
          refetch={query.refetch}
        />
      )}
    </QueryState>
  );
}
