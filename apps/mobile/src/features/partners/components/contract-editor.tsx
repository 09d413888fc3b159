import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contract, Lounge, Partner } from '@/shared/api';
import { FormError, OfflineFormBanner } from '@/shared/components/form';
import { Button, Divider, PartnerMark, Screen, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { type ContractFormValues, toContractTerms } from '../lib/contract-form';
import { type ContractControl, useContractForm } from '../lib/use-contract-form';
import { usePolicyText } from '../lib/use-policy-text';
import { ContractActions } from './contract-actions';
import { AgreementFields, PriceFields, StayFields } from './contract-fields';
import { EligibilityFields } from './eligibility-fields';

type PolicySentenceProps = { control: ContractControl; partners: readonly Partner[] };

function PolicySentence({ control, partners }: PolicySentenceProps) {
  const { isTablet } = useLayout();
  const { describePolicy } = usePolicyText();
  const terms = useWatch({ control, compute: toContractTerms });
  const partner = partners.find(({ id }) => id === terms.partnerId);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {isTablet && partner && <PartnerMark partner={partner} />}
      <Text
        variant={isTablet ? 'label' : 'caption'}
        weight="semibold"
        numberOfLines={3}
        className="flex-1"
      >
        {describePolicy(terms, terms.visitRate ? terms : undefined)}
      </Text>
    </View>
  );
}

type ContractEditorProps = {
  title: string;
  initialValues: ContractFormValues;
  /** The contract being edited; undefined for a new one. */
  contract?: Contract;
  partners: readonly Partner[];
  lounges: readonly Lounge[];
};

export function ContractEditor({
  title,
  initialValues,
  contract,
  partners,
  lounges,
}: ContractEditorProps) {
  const { t } = useTranslation(['partners', 'common']);
  const { isWide } = useLayout();
  const { form, submitForm, leaveEditor } = useContractForm(initialValues, contract);
  const { control, formState } = form;
  const { root: requestError, ...fieldErrors } = formState.errors;
  // The invalid field may be scrolled out of view.
  const errorCount = Object.keys(fieldErrors).length;

  const footer = (
    <View className="flex-1 gap-3">
      <OfflineFormBanner />
      <FormError
        message={
          errorCount > 0 ? t('contract.errorCount', { count: errorCount }) : requestError?.message
        }
      />
      <View className="flex-row items-center gap-4">
        <PolicySentence control={control} partners={partners} />
        <Button
          label={t('common:actions.save')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          className="min-w-28"
        />
      </View>
    </View>
  );
  const actions = contract && (
    <ContractActions
      contract={contract}
      hasUnsavedChanges={formState.isDirty}
      onPriceChanged={leaveEditor}
    />
  );

  const columnClasses = isWide ? 'flex-1 gap-5' : 'gap-5';
  const divider = !isWide && <Divider />;

  return (
    <Screen title={title} layout={isWide ? 'scroll' : 'form'} actions={actions} footer={footer}>
      <View className={isWide ? 'flex-row gap-10' : 'gap-5'}>
        <View className={columnClasses}>
          <AgreementFields
            control={control}
            partners={partners}
            lounges={lounges}
            isNew={!contract}
          />
          {divider}
          <PriceFields control={control} />
        </View>
        {divider}
        <View className={columnClasses}>
          <EligibilityFields control={control} />
          {divider}
          <StayFields control={control} />
        </View>
      </View>
    </Screen>
  );
}
