import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import {
  type Contract,
  type Lounge,
  type PartnerOverview,
  useGetContractQuery,
  useListLoungesQuery,
  useListPartnersQuery,
} from '@/shared/api';
import { useLayout } from '@/shared/lib/use-layout';

import { FormPlaceholder } from './form-placeholder';

type ContractChoices = { partners: PartnerOverview[]; lounges: Lounge[] };

type ContractEditorLoaderProps = {
  title: string;
  contractId: string | undefined;
  children: (choices: ContractChoices, contract?: Contract) => ReactNode;
};

/** Calls `children` once the partners, the lounges and the contract of `contractId` are loaded. */
export function ContractEditorLoader({ title, contractId, children }: ContractEditorLoaderProps) {
  const placeholderProps = { title, hasTwoColumns: useLayout().isWide };
  const partnersQuery = useListPartnersQuery();
  const loungesQuery = useListLoungesQuery();
  const contractQuery = useGetContractQuery(contractId ? { contractId } : skipToken);
  const partners = partnersQuery.data;
  const lounges = loungesQuery.data;
  const contract = contractQuery.currentData;

  if (contractId && !contract)
    return <FormPlaceholder {...placeholderProps} query={contractQuery} />;
  if (!partners) return <FormPlaceholder {...placeholderProps} query={partnersQuery} />;
  if (!lounges) return <FormPlaceholder {...placeholderProps} query={loungesQuery} />;
  return children({ partners, lounges }, contract);
}
