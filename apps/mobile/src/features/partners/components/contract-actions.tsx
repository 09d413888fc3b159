import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import type { Contract } from '@/shared/api';
import { HeaderAction, useConfirmDiscard } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import { useToday } from '../lib/use-today';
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
  const router = useRouter();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const [isChangingPrice, setIsChangingPrice] = useState(false);
  const earliestDay = addDays(contract.validFrom > today ? contract.validFrom : today, 1);
  const canChangePrice = contract.status === 'active' && earliestDay <= contract.validTo;

  async function openPriceChange() {
    if (!hasUnsavedChanges || (await confirmDiscard())) setIsChangingPrice(true);
  }

  return (
    <>
      {canChangePrice && (
        <HeaderAction
          icon={CalendarClock}
          variant="neutral"
          label={t('priceChange.open')}
          onPress={openPriceChange}
        />
      )}
      <HeaderAction
        icon={CopyPlus}
        variant="neutral"
        label={t('contract.renew')}
        onPress={() => router.replace(`/contracts/new?renewedId=${contract.id}`)}
      />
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
