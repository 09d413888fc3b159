import type { Contract, DocType, Lounge, PartnerKind, PartnerOverview } from '@/shared/api';
import type { Formatters } from '@/shared/i18n';

import { getOneYearTerm, getRenewalTerm, trimSeconds } from './contract-dates';
import type { ContractFormValues } from './contract-form';
import { joinList } from './text-lists';

const DEFAULT_DOC_TYPES: Record<PartnerKind, DocType> = {
  airline: 'boardingPass',
  loyalty: 'loyaltyCard',
  card: 'membership',
  voucherIssuer: 'voucher',
  other: 'membership',
};

export function toContractFormValues(
  { id, version, ...contract }: Contract,
  formatDecimal: Formatters['formatDecimal'],
): ContractFormValues {
  return {
    ...contract,
    cabins: contract.cabins.join(' '),
    tiers: joinList(contract.tiers),
    visitRate: formatDecimal(contract.visitRate),
    guestFee: formatDecimal(contract.guestFee),
    maxStayH: formatDecimal(String(contract.maxStayH)),
    nextDayCutoffTime: trimSeconds(contract.nextDayCutoffTime),
  };
}

export function buildRenewal(contract: Contract, today: string): Contract {
  return { ...contract, ...getRenewalTerm(contract, today), status: 'active' };
}

type NewContractContext = {
  partners: PartnerOverview[];
  lounges: Lounge[];
  partnerId: string | undefined;
  today: string;
};

/** Preselects the only partner, the only lounge, and the currency of an existing contract. */
export function buildNewContractValues({
  partners,
  lounges,
  partnerId,
  today,
}: NewContractContext): ContractFormValues {
  const partner = partners.length === 1 ? partners[0] : partners.find(({ id }) => id === partnerId);
  const [existingContract] = [partner, ...partners].flatMap((item) => item?.contracts ?? []);
  return {
    ...getOneYearTerm(today),
    partnerId: partner?.id ?? '',
    name: '',
    loungeIds: lounges.length === 1 ? lounges.map(({ id }) => id) : [],
    status: 'active',
    docTypes: [DEFAULT_DOC_TYPES[partner?.kind ?? 'airline']],
    cabins: '',
    tiers: '',
    guestAllowance: 1,
    maxStayH: '3',
    nextDayCutoffTime: '',
    currency: existingContract?.currency ?? '',
    visitRate: '',
    guestFee: '',
  };
}
