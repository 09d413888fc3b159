import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/lounges/lib/use-today';
import { useFormatters } from '@/shared/i18n';

import { ContractEditor } from '../components/contract-editor';
import { ContractEditorLoader } from '../components/contract-editor-loader';
import {
  buildNewContractValues,
  buildRenewal,
  toContractFormValues,
} from '../lib/contract-defaults';

export function EditContractScreen() {
  const { t } = useTranslation('partners');
  const { formatDecimal } = useFormatters();
  const { contractId } = useLocalSearchParams<{ contractId: string }>();
  const title = t('contract.editTitle');
  return (
    <ContractEditorLoader title={title} contractId={contractId}>
      {(choices, contract) =>
        contract && (
          <ContractEditor
            title={title}
            initialValues={toContractFormValues(contract, formatDecimal)}
            contract={contract}
            {...choices}
          />
        )
      }
    </ContractEditorLoader>
  );
}

/** With `renewedId`, the form starts as a copy of that contract for its next term. */
export function NewContractScreen() {
  const { t } = useTranslation('partners');
  const { formatDecimal } = useFormatters();
  const today = useToday();
  const { partnerId, renewedId } = useLocalSearchParams<{
    partnerId?: string;
    renewedId?: string;
  }>();
  const title = t(renewedId ? 'contract.renewTitle' : 'contract.newTitle');

  return (
    <ContractEditorLoader title={title} contractId={renewedId}>
      {(choices, contract) => (
        <ContractEditor
          title={title}
          initialValues={
            contract
              ? toContractFormValues(buildRenewal(contract, today), formatDecimal)
              : buildNewContractValues({ ...choices, partnerId, today })
          }
          {...choices}
        />
      )}
    </ContractEditorLoader>
  );
}
