/** Rules 1 to 3: candidate contracts, document type, cabin or tier, and the contract to bill. */
import { findCarrier } from './documents';
import type {
  AccessDocument,
  AdmissionContext,
  ContractFacts,
  PartnerFacts,
  Reason,
} from './types';

export type Candidate = {
  contract: ContractFacts;
  /** True for a contract of the frequent-flyer carrier, which does not operate the flight. */
  isTierOnly: boolean;
};

export function findCandidates(
  document: AccessDocument,
  issuer: PartnerFacts | null,
  context: AdmissionContext,
  today: string,
): Candidate[] {
  const candidates = findContractsInForce(issuer, context, today).map((contract) => ({
    contract,
    isTierOnly: false,
  }));
  const frequentFlyerPartner = findCarrier(context.partners, document.frequentFlyerCarrier);
  if (document.docType === 'boardingPass' && frequentFlyerPartner !== issuer) {
    for (const contract of findContractsInForce(frequentFlyerPartner, context, today)) {
      if (contract.tiers.length > 0) candidates.push({ contract, isTierOnly: true });
    }
  }
  return candidates.sort(compareBillingOrder);
}

export function findContractsInForce(
  partner: PartnerFacts | null,
  context: Pick<AdmissionContext, 'contracts' | 'lounge'>,
  today: string,
): ContractFacts[] {
  if (!partner?.active) return [];
  return context.contracts.filter(
    (contract) =>
      contract.partnerId === partner.id &&
      contract.status === 'active' &&
      contract.loungeIds.includes(context.lounge.id) &&
      contract.validFrom <= today &&
      today <= contract.validTo,
  );
}

function compareBillingOrder(first: Candidate, second: Candidate): number {
  return (
    Number(first.isTierOnly) - Number(second.isTierOnly) ||
    Number(first.contract.visitRate) - Number(second.contract.visitRate) ||
    (first.contract.id < second.contract.id ? -1 : 1)
  );
}

export function checkDocType(document: AccessDocument, contract: ContractFacts): Reason | null {
  return contract.docTypes.includes(document.docType) ? null : 'docTypeNotAccepted';
}

export function checkCabinOrTier(document: AccessDocument, candidate: Candidate): Reason | null {
  const { contract, isTierOnly } = candidate;
  if (document.docType === 'voucher' || hasListedTier(document, contract)) return null;
  const isEligible =
    document.docType === 'boardingPass'
      ? !isTierOnly && contract.cabins.some((cabin) => cabin === document.cabin)
      : contract.tiers.length === 0;
  return isEligible ? null : 'cabinOrTierNotEligible';
}

export function hasListedTier(document: AccessDocument, contract: ContractFacts): boolean {
  return contract.tiers.some((tier) => tier.toLowerCase() === document.tier?.toLowerCase());
}

/** Returns each tier that one of `contracts` accepts for `docType`, once. */
export function listTierOptions(
  docType: AccessDocument['docType'],
  contracts: readonly ContractFacts[],
): string[] {
  if (docType === 'voucher') return [];
  const tiers = contracts
    .filter((contract) => contract.docTypes.includes(docType))
    .flatMap((contract) => contract.tiers);
  const keys = tiers.map((tier) => tier.toLowerCase());
  return tiers.filter((tier, index) => keys.indexOf(tier.toLowerCase()) === index);
}

/** Returns the first of `candidates` that covers `guestsFree`, else the largest allowance. */
export function chooseCandidate(
  candidates: readonly Candidate[],
  guestsFree: number,
): Candidate | null {
  const requiredAllowance = Math.min(guestsFree, getLargestAllowance(candidates));
  return candidates.find(({ contract }) => contract.guestAllowance >= requiredAllowance) ?? null;
}

export function getLargestAllowance(candidates: readonly Candidate[]): number {
  return Math.max(0, ...candidates.map(({ contract }) => contract.guestAllowance));
}
