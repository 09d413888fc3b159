import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkGuestAllowance } from '@/domain/party-rules';
import type { Party } from '@/domain/types';
import type { GuestFeeType, PolicyContract } from '@/shared/api';
import { ChipGroup, Divider, Stepper, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';

const MAX_GUESTS = 20;
const FEE_TYPES = ['billedToPartner', 'paidAtDesk'] as const;

type GuestControlsProps = {
  party: Party;
  guestAllowance: number;
  contract: Pick<PolicyContract, 'guestFee' | 'currency'> | null | undefined;
  guestFeeType: GuestFeeType;
  isFeeTypeFixed?: boolean;
  isDisabled?: boolean;
  onChangeParty: (changes: Partial<Party>) => void;
  onChangeGuestFeeType: (guestFeeType: GuestFeeType) => void;
};

export function GuestControls({
  party,
  guestAllowance: count,
  contract,
  guestFeeType,
  isFeeTypeFixed,
  isDisabled,
  onChangeParty,
  onChangeGuestFeeType,
}: GuestControlsProps) {
  const { t } = useTranslation('desk');
  const { formatMoney } = useFormatters();
  const fee = contract && formatMoney(contract.guestFee, contract.currency);
  const allowanceError = count > 0 ? t('guests.overAllowance', { count }) : t('guests.noAllowance');

  return (
    <View>
      <Stepper
        label={t('guests.free')}
        hint={t('guests.allowed', { count })}
        error={checkGuestAllowance(party.guestsFree, count) ? allowanceError : undefined}
        value={party.guestsFree}
        max={MAX_GUESTS}
        isDisabled={isDisabled}
        onChange={(guestsFree) => onChangeParty({ guestsFree })}
      />
      <Divider />
      <Stepper
        label={t('guests.paid')}
        hint={fee ? t('guests.feeEach', { fee }) : undefined}
        value={party.guestsPaid}
        max={MAX_GUESTS}
        isDisabled={isDisabled}
        onChange={(guestsPaid) => onChangeParty({ guestsPaid })}
      />
      {party.guestsPaid > 0 && (
        <View className="items-end gap-1 pb-2.5">
          <ChipGroup
            label={t('guests.feeType')}
            options={FEE_TYPES.map((value) => ({ value, label: t(`guests.${value}`) }))}
            value={guestFeeType}
            isDisabled={isDisabled || isFeeTypeFixed}
            onChange={onChangeGuestFeeType}
            className="justify-end"
          />
          {fee && guestFeeType === 'paidAtDesk' ? (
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
