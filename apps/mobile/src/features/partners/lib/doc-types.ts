import type { DocType } from '@/shared/api';

export const DOC_TYPES = [
  'boardingPass',
  'loyaltyCard',
  'membership',
  'voucher',
] as const satisfies DocType[];

export function listAcceptedDocTypes(contracts: readonly { docTypes: DocType[] }[]): DocType[] {
  return DOC_TYPES.filter((docType) =>
    contracts.some((contract) => contract.docTypes.includes(docType)),
  );
}

export function usesCabins(docTypes: readonly DocType[]): boolean {
  return docTypes.includes('boardingPass');
}

export function usesTiers(docTypes: readonly DocType[]): boolean {
  return docTypes.some((docType) => docType !== 'voucher');
}
