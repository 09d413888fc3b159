import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { addDays, countDaysBetween } from '@/domain/local-time';
import type { Contract } from '@/shared/api';

const EXPIRY_WARNING_DAY_COUNT = 30;

type DatedContract = Pick<Contract, 'status' | 'validFrom' | 'validTo'>;
export type ContractPhase = 'active' | 'upcoming' | 'draft' | 'expired';

/** Converts the API's `HH:mm:ss` to `HH:mm`, and null to an empty string. */
export function trimSeconds(time: string | null): string {
  return time?.slice(0, 'HH:mm'.length) ?? '';
}

export function getOneYearTerm(validFrom: string) {
  const anniversary = lightFormat(addYears(parseISO(validFrom), 1), 'yyyy-MM-dd');
  return { validFrom, validTo: addDays(anniversary, -1) };
}

/** A renewal starts the day after the contract ends, or today if that day has passed. */
export function getRenewalTerm(contract: DatedContract, today: string) {
  const nextDay = addDays(contract.validTo, 1);
  return getOneYearTerm(nextDay > today ? nextDay : today);
}

/** The stored status stays `active` outside the validity dates; the phase accounts for them. */
export function getContractPhase(contract: DatedContract, today: string): ContractPhase {
  if (contract.status !== 'active') return contract.status;
  if (contract.validTo < today) return 'expired';
  return contract.validFrom > today ? 'upcoming' : 'active';
}

export function listActiveContracts<Item extends DatedContract>(
  contracts: readonly Item[],
  today: string,
): Item[] {
  return contracts.filter((contract) => getContractPhase(contract, today) === 'active');
}

function isSuccessor(candidate: Contract, contract: Contract): boolean {
  return (
    candidate.status === 'active' &&
    countDaysBetween(contract.validTo, candidate.validFrom) === 1 &&
    contract.loungeIds.every((loungeId) => candidate.loungeIds.includes(loungeId)) &&
    contract.docTypes.every((docType) => candidate.docTypes.includes(docType))
  );
}

/** The days left of an active contract that ends soon without a successor; otherwise null. */
export function getExpiryWarning(
  contract: Contract,
  partnerContracts: readonly Contract[],
  today: string,
): number | null {
  const dayCount = countDaysBetween(today, contract.validTo);
  const needsRenewal =
    getContractPhase(contract, today) === 'active' &&
    dayCount <= EXPIRY_WARNING_DAY_COUNT &&
    !partnerContracts.some((candidate) => isSuccessor(candidate, contract));
  return needsRenewal ? dayCount : null;
}

export function getEarliestExpiryWarning(
  contracts: readonly Contract[],
  today: string,
): number | null {
  const dayCounts = contracts.flatMap(
    (contract) => getExpiryWarning(contract, contracts, today) ?? [],
  );
  return dayCounts.length > 0 ? Math.min(...dayCounts) : null;
}
