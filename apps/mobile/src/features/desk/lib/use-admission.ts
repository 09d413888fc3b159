import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { checkCapacity, getPartySize } from '@/domain/party-rules';
import type { AccessDocument, Party, Reason } from '@/domain/types';
import type { ApiError, GuestFeeType, Visit } from '@/shared/api';
import { useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import {
  recordVisit,
  reopenVisit,
  selectOpenVisits,
  selectVisitById,
  useAppStore,
  type VisitDraft,
  type WriteOutcome,
} from '@/store';

import {
  ADJUSTABLE_REASONS,
  mergeReasons,
  NO_REJECTION,
  parseRejection,
  removeReasons,
} from './rejection';
import { type Assessment, useAssessment } from './use-assessment';
import { usePendingWrite } from './use-pending-write';

const NO_GUESTS: Party = { guestsFree: 0, guestsPaid: 0 };
const FAILURE_CODES = [
  'admissionRejected',
  'overrideNotAuthorized',
  'stayEnded',
  'visitVoid',
] as const;

export type Admission = ReturnType<typeof useAdmission>;
export type Override = Pick<VisitDraft, 'id' | 'overrideReason' | 'approval'>;
type Outcome = 'admit' | 'loungeFull' | 'refuse';
type Action = 'admit' | 'refuse' | 'override' | 'letBackIn';

function getOutcome(reasons: readonly Reason[]): Outcome {
  if (reasons.length === 0) return 'admit';
  return reasons.every((reason) => reason === 'loungeFull') ? 'loungeFull' : 'refuse';
}

/** The state and actions of one customer's result. `onDecided` follows a recorded decision. */
export function useAdmission(
  presentedDocument: AccessDocument,
  source: Visit['source'],
  onDecided: () => void,
) {
  const { t } = useTranslation('desk');
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [tier, setTier] = useState(presentedDocument.tier);
  const [party, setParty] = useState(NO_GUESTS);
  const [guestFeeType, setGuestFeeType] = useState<GuestFeeType>('billedToPartner');
  const [rejection, setRejection] = useState(NO_REJECTION);
  const [failure, setFailure] = useState<string | null>(null);
  const { snapshot: pending, runWrite } = usePendingWrite<{
    action: Action;
    assessment: Assessment;
  }>();

  const liveAssessment = useAssessment({ ...presentedDocument, tier }, party);
  const assessment = pending?.assessment ?? liveAssessment;
  const { document, evaluation } = assessment;
  const customerName = formatCustomerName(document.customerName);
  // Once the cache has the visits that filled the lounge, the verdict can follow their check-out.
  if (rejection.reasons.includes('loungeFull') && evaluation.reasons.includes('loungeFull')) {
    setRejection(removeReasons(rejection, ['loungeFull']));
  }
  const allReasons = mergeReasons(evaluation.reasons, rejection);
  // An exceeded allowance is a field error, not a reason to refuse the customer.
  const reasons = allReasons.filter((reason) => reason !== 'guestAllowanceExceeded');

  function describeFailure(error: ApiError): string {
    const code = FAILURE_CODES.find((failureCode) => failureCode === error.code);
    return code ? t(`failures.${code}`) : getErrorMessage(error);
  }

  async function submitDecision(
    action: Action,
    write: () => Promise<WriteOutcome>,
    notice?: string,
  ) {
    setFailure(null);
    const result = await runWrite({ action, assessment }, write);
    if (result === null) return;
    if (result.status === 'rejected') {
      setRejection(parseRejection(result.error) ?? rejection);
      setFailure(describeFailure(result.error));
    } else if (result.status === 'storageFailed') {
      setFailure(t('failures.storageFailed'));
    } else {
      if (notice) showSnackbar({ message: notice });
      onDecided();
    }
  }

  function recordVerdict(verdict: Visit['verdict'], override?: Override) {
    const guests = verdict === 'refused' ? NO_GUESTS : party;
    return store.dispatch(
      recordVisit({
        ...guests,
        ...override,
        guestFeeType: guests.guestsPaid > 0 ? guestFeeType : null,
        document,
        source,
        verdict,
        reasons,
        evaluation,
      }),
    );
  }

  async function letBackIn(visitId: string) {
    const state = store.getState();
    const visit = selectVisitById(state, visitId);
    const isCounted = selectOpenVisits(state, assessment.now).some(({ id }) => id === visitId);
    const { occupancy, lounge } = assessment;
    if (visit && !isCounted && checkCapacity(occupancy, getPartySize(visit), lounge.capacity)) {
      setFailure(t('failures.reentryFull'));
      return;
    }
    const notice = t('result.reentered', { name: customerName });
    await submitDecision('letBackIn', () => store.dispatch(reopenVisit(visitId)), notice);
  }

  function applyAdjustment(applyChange: () => void) {
    applyChange();
    setRejection(removeReasons(rejection, ADJUSTABLE_REASONS));
    setFailure(null);
  }

  return {
    assessment,
    customerName,
    reasons,
    rejection,
    failure,
    outcome: getOutcome(reasons),
    isOverAllowance: allReasons.includes('guestAllowanceExceeded'),
    pendingAction: pending?.action ?? null,
    guestControls: {
      party,
      guestFeeType,
      guestAllowance: evaluation.guestAllowance,
      contract: assessment.contract,
      isDisabled: pending !== null,
      onChangeParty: (changes: Partial<Party>) =>
        applyAdjustment(() => setParty({ ...party, ...changes })),
      onChangeGuestFeeType: setGuestFeeType,
    },
    changeTier: (nextTier: string | null) => applyAdjustment(() => setTier(nextTier)),
    admit: () => submitDecision('admit', () => recordVerdict('admitted')),
    refuse: () =>
      submitDecision(
        'refuse',
        () => recordVerdict('refused'),
        t('result.refused', { name: customerName }),
      ),
    override: (override: Override) =>
      submitDecision('override', () => recordVerdict('overridden', override)),
    letBackIn,
  };
}
