import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useHasRole } from '@/store';

import type { Admission } from '../lib/use-admission';

type ResultActionsProps = {
  admission: Admission;
  onOverride: () => void;
  onUseCardOrVoucher: () => void;
};

export function ResultActions({ admission, onOverride, onUseCardOrVoucher }: ResultActionsProps) {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const isSupervisor = useHasRole('supervisor');
  const { assessment, outcome, pendingAction, reasons } = admission;
  const { party, document, evaluation } = assessment;
  const isLocked = pendingAction !== null;
  const count = party.guestsFree + party.guestsPaid;
  const refuse = {
    label: t('result.refuse'),
    isBusy: pendingAction === 'refuse',
    onPress: admission.refuse,
  };

  if (outcome === 'admit') {
    const partyLabel = t(isTablet ? 'result.admitParty' : 'result.admitPartyShort', { count });
    const admit: ButtonProps = {
      label: count > 0 ? partyLabel : t('result.admitCustomer'),
      icon: Check,
      variant: 'success',
      isBusy: pendingAction === 'admit',
      isDisabled: admission.isOverAllowance,
      onPress: admission.admit,
    };
    return <ActionBar primary={admit} secondary={[refuse]} isLocked={isLocked} />;
  }

  const override = {
    label: t(isSupervisor ? 'result.override' : 'result.askSupervisor'),
    icon: ShieldCheck,
    onPress: onOverride,
  };
  const { duplicate } = evaluation;
  if (duplicate && evaluation.canReenter) {
    const letBackIn: ButtonProps = {
      label: t('result.letBackIn'),
      icon: DoorOpen,
      variant: 'success',
      isBusy: pendingAction === 'letBackIn',
      onPress: () => admission.letBackIn(duplicate.id),
    };
    return <ActionBar primary={letBackIn} secondary={[override, refuse]} isLocked={isLocked} />;
  }

  const isRefusedPass =
    outcome === 'refuse' && document.docType === 'boardingPass' && !reasons.includes('duplicate');
  const cardOrVoucher = { label: t('result.useCardOrVoucher'), onPress: onUseCardOrVoucher };
  return (
    <ActionBar
      primary={{ ...refuse, icon: X, variant: 'danger' }}
      secondary={isRefusedPass ? [override, cardOrVoucher] : [override]}
      isLocked={isLocked}
    />
  );
}

type ActionBarProps = { primary: ButtonProps; secondary: ButtonProps[]; isLocked?: boolean };

/** The primary button is always last and lines up with the sheet's second column. */
export function ActionBar({ primary, secondary, isLocked = false }: ActionBarProps) {
  const { isTablet, isWide } = useLayout();
  const isStacked = !isTablet && secondary.length > 1;
  const isDisabled = (action: ButtonProps) => action.isDisabled || (isLocked && !action.isBusy);
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row justify-between gap-3'}>
      <View className="shrink flex-row gap-2">
        {secondary.map((action) => (
          <Button
            key={action.label}
            {...action}
            icon={isTablet ? action.icon : undefined}
            variant="neutral"
            size={isStacked ? 'medium' : 'large'}
            isDisabled={isDisabled(action)}
            className={isTablet ? 'min-w-44 shrink px-5' : 'shrink grow px-4'}
          />
        ))}
      </View>
      <Button
        {...primary}
        size="large"
        isDisabled={isDisabled(primary)}
        className={isWide ? 'w-[430px] shrink' : 'shrink grow px-4'}
      />
    </View>
  );
}
