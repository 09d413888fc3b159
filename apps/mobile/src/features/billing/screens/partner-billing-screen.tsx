import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { MonthSwitcher } from '../components/month-switcher';
import { PartnerMonthView } from '../components/partner-month-view';
import { useMonthSelection } from '../lib/use-month-selection';

export function PartnerBillingScreen() {
  const { t } = useTranslation('billing');
  const { isTablet } = useLayout();
  const { partnerId, month } = useLocalSearchParams<{ partnerId: string; month?: string }>();
  const monthSelection = useMonthSelection(month);
  const monthSwitcher = <MonthSwitcher {...monthSelection} />;

  return (
    <Screen title={t('statement.title')} layout="fixed" actions={isTablet && monthSwitcher}>
      {!isTablet && monthSwitcher}
      <PartnerMonthView partnerId={partnerId} month={monthSelection.month} />
    </Screen>
  );
}
