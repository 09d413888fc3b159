import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type Contract,
  toApiError,
  useCreateContractMutation,
  useLazyGetContractQuery,
  useUpdateContractMutation,
} from '@/shared/api';
import { useServerErrors, useUnsavedChangesGuard } from '@/shared/components/form';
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
  // The version that the form's values came from. A background refetch must not advance it.
  const [baseContract, setBaseContract] = useState(contract);
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm({
    resolver: zodResolver(createContractSchema(t)),
    defaultValues: initialValues,
  });
  const showServerError = useServerErrors(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function leaveEditor(message: string) {
    allowLeaving();
    showSnackbar({ message });
    goBack();
  }

  /** Takes the other admin's values for the fields that this admin has not changed. */
  async function mergeLatestVersion(contractId: string) {
    const latest = await fetchContract({ contractId }).unwrap();
    form.reset(toContractFormValues(latest, formatDecimal), { keepDirtyValues: true });
    setBaseContract(latest);
    setHasConflict(true);
  }

  /** Resolves to false when the admin declines the repricing or must review a conflict. */
  async function saveChanges(base: Contract, terms: ContractTerms): Promise<boolean> {
    if (!isSamePrice(base, terms) && !(await confirmRepricing(base.id, terms))) return false;
    const contractUpdate = { ...terms, expectedVersion: base.version };
    const { error } = await updateContract({ contractId: base.id, contractUpdate });
    if (!error) return true;
    if (toApiError(error).code !== 'contractChanged') throw error;
    await mergeLatestVersion(base.id);
    return false;
  }

  async function saveContract(terms: ContractTerms) {
    setHasConflict(false);
    try {
      if (!baseContract) await createContract({ contractCreate: terms }).unwrap();
      else if (!(await saveChanges(baseContract, terms))) return;
      leaveEditor(t('contract.saved', { name: terms.name }));
    } catch (error) {
      showServerError(error);
    }
  }

  return { form, hasConflict, submitForm: form.handleSubmit(saveContract), leaveEditor };
}

export type ContractControl = ReturnType<typeof useContractForm>['form']['control'];
