import { router } from 'expo-router';
import { useState } from 'react';

import { useGetBillingOverviewQuery } from '@/shared/api';
import { useLayout } from '@/shared/lib/use-layout';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { useMonthSelection } from './use-month-selection';

export function useBillingOverview() {
  const { isWide } = useLayout();
  const monthSelection = useMonthSelection();
  const { month } = monthSelection;
  const query = useGetBillingOverviewQuery({ month });
  const [chosenPartnerId, setChosenPartnerId] = useState<string>();
  useRefetchOnReturn(query.refetch);

  function openPartner(partnerId: string) {
    if (isWide) setChosenPartnerId(partnerId);
    else router.push(`/billing/${partnerId}?month=${month}`);
  }

  return {
    monthSelection,
    query,
    refreshProps: usePullToRefresh(query.refetch),
    selectedPartnerId: isWide
      ? (chosenPartnerId ?? query.currentData?.items[0]?.partner.id)
      : undefined,
    openPartner,
  };
}
