import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { useToday } from '@/features/lounges/lib/use-today';
import type { Contract } from '@/shared/api';
import { Button, Menu, useConfirmDiscard } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useLayout } from '@/shared/lib/use-layout';

import { PriceChangeDialog } from './price-change-dialog';

type ContractActionsProps = {
  contract: Contract;
  hasUnsavedChanges: boolean;
  onPriceChanged: (message: string) => void;
};

/** The two ways to continue a saved contract as a copy. */
export function ContractActions({
  contract,
  hasUnsavedChanges,
  onPriceChanged,
}: ContractActionsProps) {
  const { t } = useTranslation('partners');
  const { formatDay } = useFormatters();
  const { isTablet } = useLayout();
  const router = useRouter();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const [isChangingPrice, setIsChangingPrice] = useState(false);
  const earliestDay = addDays(contract.validFrom > today ? contract.validFrom : today, 1);
  const canChangePrice = contract.status === 'active' && earliestDay <= contract.validTo;

  async function openPriceChange() {
    if (!hasUnsavedChanges || (await confirmDiscard())) setIsChangingPrice(true);
  }

  const priceChange = {
    icon: CalendarClock,
    label: t('priceChange.open'),
    onPress: openPriceChange,
  };
  const renewal = {
    icon: CopyPlus,
    label: t('contract.renew'),
    onPress: () => router.replace(`/contracts/new?renewedId=${contract.id}`),
  };
  const actions = canChangePrice ? [priceChange, renewal] : [renewal];

  return (
    <>
      {isTablet ? (
        actions.map((action) => <Button key={action.label} variant="neutral" {...action} />)
      ) : (
        <Menu label={t('detail.menu')} items={actions} />
      )}
      {isChangingPrice && (
        <PriceChangeDialog
          contract={contract}
          earliestDay={earliestDay}
          onClose={() => setIsChangingPrice(false)}
          onChanged={(copy) => {
            setIsChangingPrice(false);
            onPriceChanged(t('priceChange.saved', { day: formatDay(copy.validFrom) }));
          }}
        />
      )}
    </>
  );
}
