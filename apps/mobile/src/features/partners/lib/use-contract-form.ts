import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type Contract,
  useCreateContractMutation,
  useLazyGetContractQuery,
  useUpdateContractMutation,
} from '@/shared/api';
import { useEditConflict, useServerErrors, useUnsavedChangesGuard } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { useGoBack } from '@/shared/lib/use-go-back';

import { toContractFormValues } from './contract-defaults';
import {
  type ContractFormValues,
  type ContractTerms,
  createContractSchema,
  isSamePrice,
} from './contract-form';
import { useConfirmRepricing } from './use-confirm-repricing';

/** Edits `contract`, or creates one from `initialValues` when it is undefined. */
export function useContractForm(initialValues: ContractFormValues, contract?: Contract) {
  const { t } = useTranslation('partners');
  const { formatDecimal } = useFormatters();
  const goBack = useGoBack('/partners');
  const showSnackbar = useSnackbar();
  const confirmRepricing = useConfirmRepricing();
  const [createContract] = useCreateContractMutation();
  const [updateContract] = useUpdateContractMutation();
  const [fetchContract] = useLazyGetContractQuery();
  const form = useForm({
    resolver: zodResolver(createContractSchema(t)),
    defaultValues: initialValues,
  });
  const showServerError = useServerErrors(form);
  const { baseline, mergeConflict } = useEditConflict(form, contract, {
    errorCode: 'contractChanged',
    message: t('contract.conflict'),
    fetchLatest: (contractId) => fetchContract({ contractId }).unwrap(),
    toFormValues: (latest) => toContractFormValues(latest, formatDecimal),
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function leaveEditor(message: string) {
    allowLeaving();
    showSnackbar({ message });
    goBack();
  }

  async function saveContract(terms: ContractTerms) {
    try {
      if (baseline) {
        if (!isSamePrice(baseline, terms) && !(await confirmRepricing(baseline.id, terms))) return;
        const contractUpdate = { ...terms, expectedVersion: baseline.version };
        await updateContract({ contractId: baseline.id, contractUpdate }).unwrap();
      } else {
        await createContract({ contractCreate: terms }).unwrap();
      }
      leaveEditor(t('contract.saved', { name: terms.name }));
    } catch (error) {
      if (!(await mergeConflict(error))) showServerError(error);
    }
  }

  return { form, submitForm: form.handleSubmit(saveContract), leaveEditor };
}

export type ContractControl = ReturnType<typeof useContractForm>['form']['control'];
