import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestControls } from '@/features/desk/components/guest-controls';
import { OverrideFormDialog } from '@/features/desk/components/override-form-dialog';
import { Banner, FormDialog, Text } from '@/shared/components/ui';
import { useHasRole } from '@/store';
import type { OpenVisit } from '@/store';

import { useAddGuest } from '../lib/use-add-guest';

type AddGuestDialogProps = { visit: OpenVisit; onClose: () => void };

export function AddGuestDialog({ visit, onClose }: AddGuestDialogProps) {
  const { t } = useTranslation(['visits', 'desk']);
  const canOverride = useHasRole('supervisor');
  const [isOverriding, setIsOverriding] = useState(false);
  const addition = useAddGuest(visit, onClose);
  const { failure, guestCount, isBusy, isFull, name } = addition;
  const overrideLabel = t(canOverride ? 'desk:result.override' : 'desk:result.askSupervisor');

  if (isOverriding) {
    return (
      <OverrideFormDialog
        failure={failure}
        onOverride={addition.submit}
        onClose={() => setIsOverriding(false)}
      >
        <Text color="muted">{t('addGuest.overrideSummary', { name })}</Text>
      </OverrideFormDialog>
    );
  }

  return (
    <FormDialog
      isVisible
      title={t('addGuest.actionNamed', { name })}
      submitLabel={
        isFull ? overrideLabel : t('addGuest.submit', { count: Math.max(1, guestCount) })
      }
      isBusy={isBusy}
      isSubmitDisabled={!addition.isValid}
      error={failure}
      onSubmit={isFull ? () => setIsOverriding(true) : addition.submit}
      onClose={onClose}
    >
      <GuestControls
        party={addition.party}
        guestAllowance={addition.guestAllowance}
        contract={addition.contract}
        guestFeeType={addition.guestFeeType}
        isFeeTypeFixed={visit.guestFeeType !== null}
        isDisabled={isBusy}
        onChangeParty={addition.changeParty}
        onChangeGuestFeeType={addition.setGuestFeeType}
      />
      {isFull && (
        <Banner
          tone="warning"
          title={t('addGuest.fullTitle')}
          message={t('addGuest.fullMessage')}
        />
      )}
    </FormDialog>
  );
}
