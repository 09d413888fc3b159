import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContractOptions } from '@/features/review/lib/use-contract-options';
import type { Visit } from '@/shared/api';
import {
  ChipsField,
  MAX_REASON_LENGTH,
  SelectField,
  StepperField,
  TextField,
} from '@/shared/components/form';
import { Banner, Divider, FormDialog, Skeleton } from '@/shared/components/ui';

import { GUEST_FEE_TYPES, useCorrectionForm } from '../lib/use-correction-form';

const MAX_NAME_LENGTH = 100;
const MAX_GUEST_COUNT = 99;

type CorrectionControl = ReturnType<typeof useCorrectionForm>['form']['control'];

function BillingFields({ visitId, control }: { visitId: string; control: CorrectionControl }) {
  const { t } = useTranslation(['desk', 'review', 'common']);
  const { contracts, options, query } = useContractOptions(visitId);
  const [contractValue, guestsPaid] = useWatch({ control, name: ['contract', 'guestsPaid'] });
  const contract = contracts.find(({ id }) => id === contractValue);

  return (
    <>
      {query.isError ? (
        <Banner
          tone="danger"
          message={t('review:accept.contractsFailed')}
          action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        />
      ) : query.isLoading ? (
        <Skeleton className="h-24 rounded-input" />
      ) : (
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
    <FormDialog
      isVisible
      title={t('correction.title')}
      submitLabel={t('correction.submit')}
      isBusy={formState.isSubmitting}
      isDirty={formState.isDirty}
      error={formState.errors.root?.message}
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
    </FormDialog>
  );
}
