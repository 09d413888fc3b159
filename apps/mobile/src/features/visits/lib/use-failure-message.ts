import { useTranslation } from 'react-i18next';

import { parseRejection } from '@/features/desk/lib/rejection';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import type { WriteOutcome } from '@/store';

const EXPLAINED_CODES = [
  'loungeFull',
  'guestAllowanceExceeded',
  'stayEnded',
  'visitNotOpen',
  'visitNotFound',
  'visitVoid',
  'periodClosed',
  'guestFeeTypeMismatch',
  'overrideNotAuthorized',
] as const;

/** Returns a function that explains why a write did not happen, or returns null if it did. */
export function useFailureMessage() {
  const { t } = useTranslation('visits');
  const getErrorMessage = useErrorMessage();

  return (outcome: WriteOutcome): string | null => {
    if (outcome.status === 'storageFailed') return t('failures.storageFailed');
    if (outcome.status !== 'rejected') return null;
    const causes: string[] = [
      outcome.error.code,
      ...(parseRejection(outcome.error)?.reasons ?? []),
    ];
    const code = EXPLAINED_CODES.find((explainedCode) => causes.includes(explainedCode));
    return code ? t(`failures.${code}`) : getErrorMessage(outcome.error);
  };
}
