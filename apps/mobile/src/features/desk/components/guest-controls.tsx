import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, Divider, Stepper, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

import type { Admission } from '../lib/use-admission';

const MAX_GUESTS = 20;
const FEE_TYPES = ['billedToPartner', 'paidAtDesk'] as const;

export function GuestControls({ admission }: { admission: Admission }) {
  const { t } = useTranslation('desk');
  const { formatMoney } = useFormatters();
  const { party, contract, evaluation } = admission.assessment;
  const count = evaluation.guestAllowance;
  const fee = contract && formatMoney(contract.guestFee, contract.currency);
  const allowanceError = count > 0 ? t('guests.overAllowance', { count }) : t('guests.noAllowance');
  const isDisabled = admission.pendingAction !== null;

  return (
    <View>
      <Stepper
        label={t('guests.free')}
        hint={t('guests.allowed', { count })}
        error={admission.isOverAllowance ? allowanceError : undefined}
        value={party.guestsFree}
        max={MAX_GUESTS}
        isDisabled={isDisabled}
        onChange={(guestsFree) => admission.changeParty({ guestsFree })}
      />
      <Divider />
      <Stepper
        label={t('guests.paid')}
        hint={fee ? t('guests.feeEach', { fee }) : undefined}
        value={party.guestsPaid}
        max={MAX_GUESTS}
        isDisabled={isDisabled}
        onChange={(guestsPaid) => admission.changeParty({ guestsPaid })}
      />
      {party.guestsPaid > 0 && (
        <View className="items-end gap-1 pb-2.5">
          <ChipGroup
            label={t('guests.feeType')}
            options={FEE_TYPES.map((value) => ({ value, label: t(`guests.${value}`) }))}
            value={admission.guestFeeType}
            isDisabled={isDisabled}
            onChange={admission.setGuestFeeType}
            className="justify-end"
          />
          {fee && admission.guestFeeType === 'paidAtDesk' ? (
            <Text variant="caption" color="warning" weight="semibold">
              {t('guests.collect', { fee })}
            </Text>
          ) : null}
        </View>
      )}
      <Divider />
    </View>
  );
}
