/** Rule 7: the voucher exists, is valid today and has a use left. */
import type { AccessDocument, Reason, VoucherFacts } from './types';

export function checkVoucher(
  document: AccessDocument,
  voucher: VoucherFacts | null,
  today: string,
): Reason[] {
  if (document.docType !== 'voucher') return [];
  if (voucher === null) return ['voucherUnknown'];
  if (voucher.status === 'void') return ['voucherVoid'];
  const reasons: Reason[] = [];
  if (today < voucher.validFrom) reasons.push('voucherNotYetValid');
  if (today > voucher.validTo) reasons.push('voucherExpired');
  if (voucher.usesLeft <= 0) reasons.push('voucherUsedUp');
  return reasons;
}
