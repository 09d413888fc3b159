import { useTranslation } from 'react-i18next';

import { isPaymentCard } from '@/domain/documents';
import type { Partner, Visit } from '@/shared/api';

/** A payment card's stored number is only its last four digits, and is shown as such. */
export function useDocumentNumber(
  { docType, docNumber }: Pick<Visit, 'docType' | 'docNumber'>,
  partner: Partner | null,
): string {
  const { t } = useTranslation('desk');
  return isPaymentCard(docType, partner)
    ? t('document.lastDigits', { digits: docNumber })
    : docNumber;
}
