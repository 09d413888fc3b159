import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContractsErrorBanner } from '@/features/review/components/contracts-error-banner';
import { useContractOptions } from '@/features/review/lib/use-contract-options';
import type { Visit } from '@/shared/api';
import {
  ChipsField,
  MAX_REASON_LENGTH,
  OnlineFormDialog,
  SelectField,
  StepperField,
  TextField,
} from '@/shared/components/form';
import { Divider, Skeleton } from '@/shared/components/ui';

import { GUEST_FEE_TYPES, useCorrectionForm } from '../lib/use-correction-form';

const MAX_NAME_LENGTH = 100;
const MAX_GUEST_COUNT = 99;

type CorrectionControl = ReturnType<typeof useCorrectionForm>['form']['control'];

function BillingFields({ visitId, control }: { visitId: string; control: CorrectionControl }) {
  const { t } = useTranslation('desk');
  const { contracts, options, query } = useContractOptions(visitId);
  const [contractValue, guestsPaid] = useWatch({ control, name: ['contract', 'guestsPaid'] });
  const contract = contracts.find(({ id }) => id === contractValue);

  return (
    <>
      {query.isError && <ContractsErrorBanner onRetry={query.refetch} />}
      {query.isLoading && <Skeleton className="h-24 rounded-input" />}
      {query.isSuccess && (
        <SelectField
          control={control}
          name="contract"
          label={t('result.contract')}
          hint={options.find(({ value }) => value === contractValue)?.description}
          options={options}
        />
      )}
      <View>
        <StepperField
          control={control}
          name="guestsFree"
          label={t('guests.free')}
          hint={contract && t('guests.allowed', { count: contract.guestAllowance })}
          max={MAX_GUEST_COUNT}
        />
        <Divider />
        <StepperField
          control={control}
          name="guestsPaid"
          label={t('guests.paid')}
          max={MAX_GUEST_COUNT}
        />
      </View>
      {guestsPaid > 0 && (
        <ChipsField
          control={control}
          name="guestFeeType"
          label={t('guests.feeType')}
          options={GUEST_FEE_TYPES.map((value) => ({ value, label: t(`guests.${value}`) }))}
        />
      )}
    </>
  );
}

export function CorrectionDialog({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation(['search', 'desk', 'common']);
  const { form, submitCorrection } = useCorrectionForm(visit, onClose);
  const { control, formState } = form;

  return (
    <OnlineFormDialog
      title={t('correction.title')}
      submitLabel={t('correction.submit')}
      formState={formState}
      onSubmit={submitCorrection}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="customerName"
        label={t('desk:manualEntry.name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {visit.verdict !== 'refused' && <BillingFields visitId={visit.id} control={control} />}
      <TextField
        control={control}
        name="reason"
        label={t('common:reason.label')}
        hint={t('common:reason.hint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </OnlineFormDialog>
  );
}
