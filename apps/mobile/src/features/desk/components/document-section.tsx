import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findContractsInForce, listTierOptions } from '@/domain/contract-rules';
import { findPartner, isCard, isPaymentCard, PAYMENT_CARD_DIGITS_KEPT } from '@/domain/documents';
import { normalizeCode } from '@/domain/normalization';
import { isMagneticStripe } from '@/domain/scan-text';
import type { DocType } from '@/domain/types';
import { FieldRow } from '@/shared/components/form';
import { FieldFrame, Select, TextInput } from '@/shared/components/ui';
import { selectContracts, selectPartners, useAppSelector, useLounge } from '@/store';

import { MAX_DOC_NUMBER_LENGTH } from '../lib/manual-entry-schema';
import type { ManualEntryValues } from '../lib/manual-entry-values';
import { CabinFields } from './cabin-fields';
import { DocTypePicker } from './doc-type-picker';
import { TierChips } from './tier-chips';

type FormProps = { form: UseFormReturn<ManualEntryValues> };

type DocumentSectionProps = FormProps & { today: string; onNumberSubmit: () => void };

export function DocumentSection({ form, today, onNumberSubmit }: DocumentSectionProps) {
  const { t } = useTranslation('desk');
  const lounge = useLounge();
  const partners = useAppSelector(selectPartners);
  const contracts = useAppSelector(selectContracts);
  const { control, setValue } = form;
  const [docType, tier] = useWatch({ control, name: ['docType', 'tier'] });
  const { field: partnerField, fieldState } = useController({ control, name: 'partnerId' });
  const partner = findPartner(partners, partnerField.value);
  const tiers = listTierOptions(
    docType,
    findContractsInForce(partner, { contracts, lounge }, today),
  );
  const partnerOptions = partners
    .filter(({ active, kind }) => active && (docType !== 'boardingPass' || kind === 'airline'))
    .map(({ id, name }) => ({ value: id, label: name }));
  const inferredPartnerLabel = t(
    docType === 'voucher' ? 'manualEntry.partnerFromCode' : 'manualEntry.partnerFromFlight',
  );

  function changePartner(partnerId: string) {
    partnerField.onChange(partnerId);
    setValue('tier', '');
  }

  function changeDocType(nextDocType: DocType) {
    if (nextDocType === docType) return;
    setValue('docType', nextDocType);
    // A partner carries over only between the two kinds of card.
    if (!isCard(docType) || !isCard(nextDocType)) changePartner('');
    form.clearErrors();
  }

  return (
    <View className="gap-4">
      <DocTypePicker value={docType} onChange={changeDocType} />
      <FieldRow>
        <Select
          label={t('manualEntry.partner')}
          options={
            isCard(docType)
              ? partnerOptions
              : [{ value: '', label: inferredPartnerLabel }, ...partnerOptions]
          }
          value={partnerField.value}
          error={fieldState.error?.message}
          onChange={changePartner}
        />
        <NumberField
          form={form}
          docType={docType}
          isMasked={isPaymentCard(docType, partner)}
          onSubmit={onNumberSubmit}
        />
      </FieldRow>
      {docType === 'boardingPass' && <CabinFields control={control} />}
      {tiers.length > 0 && (
        <FieldFrame label={t('manualEntry.tier')}>
          <TierChips
            label={t('manualEntry.tier')}
            tiers={tiers}
            value={tier}
            onChange={(value) => setValue('tier', value ?? '', { shouldDirty: true })}
          />
        </FieldFrame>
      )}
    </View>
  );
}

type NumberFieldProps = FormProps & { docType: DocType; isMasked: boolean; onSubmit: () => void };

function NumberField({ form, docType, isMasked, onSubmit }: NumberFieldProps) {
  const { t } = useTranslation('desk');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'docNumber' });

  function changeText(text: string) {
    if (isMagneticStripe(text)) onChange('');
    else onChange(isMasked ? normalizeCode(text).slice(-PAYMENT_CARD_DIGITS_KEPT) : text);
  }

  return (
    <TextInput
      ref={ref}
      label={t(isMasked ? 'manualEntry.lastDigits' : `manualEntry.numbers.${docType}`)}
      hint={isMasked ? t('manualEntry.lastDigitsHint') : undefined}
      error={fieldState.error?.message}
      value={value}
      onChangeText={changeText}
      onBlur={onBlur}
      // A swiped card ends in Enter too, and its last digits are not those of the card number.
      onSubmitEditing={isMasked ? undefined : onSubmit}
      inputMode={isMasked ? 'numeric' : 'text'}
      maxLength={MAX_DOC_NUMBER_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
