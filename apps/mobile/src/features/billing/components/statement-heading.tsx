import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PartnerMonth, Statement } from '@/shared/api';
import { PartnerMark, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';

import { PeriodBadge } from './period-badge';

type StatementHeadingProps = { partnerMonth: PartnerMonth; statement?: Statement };

export function StatementHeading({ partnerMonth, statement }: StatementHeadingProps) {
  const { t } = useTranslation('billing');
  const { formatMonth } = useFormatters();
  const { isTablet } = useLayout();
  const { partner, month, state } = partnerMonth;
  const reference = statement && (statement.statementNumber ?? t('statement.draft'));
  // A phone has room for one of the two, and its month switcher is directly above.
  const hasMonth = isTablet || !reference;

  return (
    <View className="flex-row items-center gap-3">
      <PartnerMark partner={partner} size={48} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="section" numberOfLines={2}>
          {partner.name}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(hasMonth && formatMonth(month), reference)}
        </Text>
      </View>
      {statement && <PeriodBadge state={state} />}
    </View>
  );
}
