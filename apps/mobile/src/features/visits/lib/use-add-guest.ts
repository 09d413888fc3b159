import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { checkCapacity, checkGuestAllowance } from '@/domain/party-rules';
import type { Party } from '@/domain/types';
import { parseRejection } from '@/features/desk/lib/rejection';
import type { Override } from '@/features/desk/lib/use-admission';
import { usePendingWrite } from '@/features/desk/lib/use-pending-write';
import type { GuestFeeType } from '@/shared/api';
import { useSnackbar } from '@/shared/components/ui';
import {
  addGuests,
  selectContractsById,
  useAppDispatch,
  useAppSelector,
  useOccupancy,
} from '@/store';
import type { OpenVisit } from '@/store';

import { useFailureMessage } from './use-failure-message';

/** The state of adding guests to `visit`. `party` counts only the guests being added. */
export function useAddGuest(visit: OpenVisit, onAdded: () => void) {
  const { t } = useTranslation('visits');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const getFailureMessage = useFailureMessage();
  const contract = useAppSelector((state) => selectContractsById(state)[visit.contractId ?? '']);
  const { occupied, capacity } = useOccupancy();
  const liveLimits = {
    occupied,
    guestAllowance: Math.max(0, visit.guestAllowance - visit.guestsFree),
  };

  const [party, setParty] = useState<Party>(
    liveLimits.guestAllowance > 0
      ? { guestsFree: 1, guestsPaid: 0 }
      : { guestsFree: 0, guestsPaid: 1 },
  );
  const [guestFeeType, setGuestFeeType] = useState<GuestFeeType>(
    visit.guestFeeType ?? 'billedToPartner',
  );
  const [failure, setFailure] = useState<string | null>(null);
  const [isFullOnServer, setIsFullOnServer] = useState(false);
  const { snapshot: frozenLimits, runWrite } = usePendingWrite<typeof liveLimits>();

  const limits = frozenLimits ?? liveLimits;
  const guestCount = party.guestsFree + party.guestsPaid;
  const name = formatCustomerName(visit.customerName);

  async function submit(override?: Override): Promise<void> {
    const draft = {
      ...party,
      ...override,
      visitId: visit.id,
      guestFeeType: party.guestsPaid > 0 ? guestFeeType : null,
    };
    const outcome = await runWrite(liveLimits, () => dispatch(addGuests(draft)));
    if (outcome === null) return;
    const failureMessage = getFailureMessage(outcome);
    if (failureMessage === null) {
      showSnackbar({ message: t('addGuest.added', { count: guestCount, name }) });
      onAdded();
      return;
    }
    const rejection = outcome.status === 'rejected' ? parseRejection(outcome.error) : null;
    const isFull = rejection?.reasons.includes('loungeFull') ?? false;
    setIsFullOnServer(isFull);
    setFailure(isFull ? null : failureMessage);
  }

  function changeParty(changes: Partial<Party>): void {
    setParty({ ...party, ...changes });
    setIsFullOnServer(false);
    setFailure(null);
  }

  return {
    name,
    contract: contract ?? null,
    party,
    guestCount,
    guestFeeType,
    failure,
    guestAllowance: limits.guestAllowance,
    isBusy: frozenLimits !== null,
    isValid: guestCount > 0 && !checkGuestAllowance(party.guestsFree, limits.guestAllowance),
    isFull: isFullOnServer || checkCapacity(limits.occupied, guestCount, capacity) !== null,
    changeParty,
    setGuestFeeType,
    submit,
  };
}
