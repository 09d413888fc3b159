import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Contract,
  type Lounge,
  type PartnerOverview,
  useGetContractQuery,
  useListLoungesQuery,
  useListPartnersQuery,
} from '@/shared/api';

import { ContractEditor } from '../components/contract-editor';
import { FormPlaceholder } from '../components/form-placeholder';
import { getOneYearTerm, getRenewalTerm } from '../lib/contract-dates';
import {
  buildBlankContract,
  type ContractFormValues,
  toContractFormValues,
} from '../lib/contract-form';
import { useToday } from '../lib/use-today';

type EditorData = { partners: PartnerOverview[]; lounges: Lounge[]; contract?: Contract };
type EditorLoaderProps = {
  title: string;
  contractId: string | undefined;
  children: (data: EditorData) => ReactNode;
};

function EditorLoader({ title, contractId, children }: EditorLoaderProps) {
  const partnersQuery = useListPartnersQuery();
  const loungesQuery = useListLoungesQuery();
  const contractQuery = useGetContractQuery(contractId ? { contractId } : skipToken);
  const partners = partnersQuery.data;
  const lounges = loungesQuery.data;
  const contract = contractQuery.currentData;

  if (contractId && !contract) return <FormPlaceholder title={title} query={contractQuery} />;
  if (!partners) return <FormPlaceholder title={title} query={partnersQuery} />;
  if (!lounges) return <FormPlaceholder title={title} query={loungesQuery} />;
  return children({ partners, lounges, contract });
}

export function EditContractScreen() {
  const { t } = useTranslation('partners');
  const { contractId } = useLocalSearchParams<{ contractId: string }>();
  return (
    <EditorLoader title={t('contract.editTitle')} contractId={contractId}>
      {({ contract, ...choices }) =>
        contract && (
          <ContractEditor
            title={contract.name}
            initialValues={toContractFormValues(contract)}
            contract={contract}
            {...choices}
          />
        )
      }
    </EditorLoader>
  );
}

/** Preselects what has an obvious answer: the only partner or lounge, and the usual currency. */
function suggestValues(
  { partners, lounges }: EditorData,
  partnerId: string | undefined,
  today: string,
): ContractFormValues {
  const partner = partners.length === 1 ? partners[0] : partners.find(({ id }) => id === partnerId);
  const [similarContract] = [partner, ...partners].flatMap((item) => item?.contracts ?? []);
  return {
    ...buildBlankContract(partner?.kind),
    ...getOneYearTerm(today),
    partnerId: partner?.id ?? '',
    loungeIds: lounges.length === 1 ? lounges.map(({ id }) => id) : [],
    currency: similarContract?.currency ?? '',
  };
}

/** With `renewedId`, the form starts as a copy of that contract for its next term. */
export function NewContractScreen() {
  const { t } = useTranslation('partners');
  const today = useToday();
  const { partnerId, renewedId } = useLocalSearchParams<{
    partnerId?: string;
    renewedId?: string;
  }>();
  const title = t(renewedId ? 'contract.renewTitle' : 'contract.newTitle');

  return (
    <EditorLoader title={title} contractId={renewedId}>
      {({ contract, ...choices }) => (
        <ContractEditor
          title={title}
          initialValues={
            contract
              ? toContractFormValues({
                  ...contract,
                  ...getRenewalTerm(contract, today),
                  status: 'active',
                })
              : suggestValues(choices, partnerId, today)
          }
          {...choices}
        />
      )}
    </EditorLoader>
  );
}
