import { useToday } from '@/features/lounges/lib/use-today';
import { selectContracts, selectPartners, useAppSelector, useLounge } from '@/store';

import { listActiveContracts } from './contract-dates';

/** The partners that the selected lounge admits today, from the policy that the desk uses. */
export function useAcceptedPartners() {
  const lounge = useLounge();
  const today = useToday();
  const partners = useAppSelector(selectPartners);
  const contracts = listActiveContracts(useAppSelector(selectContracts), today).filter((contract) =>
    contract.loungeIds.includes(lounge.id),
  );

  return partners
    .map((partner) => ({
      ...partner,
      contracts: contracts.filter((contract) => contract.partnerId === partner.id),
    }))
    .filter((partner) => partner.active && partner.contracts.length > 0)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export type AcceptedPartner = ReturnType<typeof useAcceptedPartners>[number];
