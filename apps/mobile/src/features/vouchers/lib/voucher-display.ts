import type { Voucher } from '@/shared/api';

export type VoucherPhase = 'valid' | 'upcoming' | 'expired' | 'used' | 'void';

export function getVoucherPhase(voucher: Voucher, today: string): VoucherPhase {
  if (voucher.status !== 'issued') return voucher.status;
  if (voucher.validTo < today) return 'expired';
  return voucher.validFrom > today ? 'upcoming' : 'valid';
}

export function isUsable(voucher: Voucher, today: string): boolean {
  return ['valid', 'upcoming'].includes(getVoucherPhase(voucher, today));
}

/** Groups a random code in fours. An imported code has a grouping of its own, which is unknown. */
export function formatVoucherCode({ code, batchId }: Pick<Voucher, 'code' | 'batchId'>): string {
  return batchId ? code.replace(/(.{4})(?=.)/g, '$1-') : code;
}
