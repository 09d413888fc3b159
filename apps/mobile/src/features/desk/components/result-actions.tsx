import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useHasRole } from '@/store';

import type { Admission } from '../lib/use-admission';
import { ActionBar } from './action-bar';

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
