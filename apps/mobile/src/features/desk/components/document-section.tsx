import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CABIN_PRESETS, getCabinClass } from '@/domain/cabins';
import { findContractsInForce, listTierOptions } from '@/domain/contract-rules';
import { findPartner, isCard, isPaymentCard, PAYMENT_CARD_DIGITS_KEPT } from '@/domain/documents';
import { normalizeCode } from '@/domain/normalization';
import { isMagneticStripe } from '@/domain/scan-text';
import { DOC_TYPES, type DocType } from '@/domain/types';
import { FieldRow, TextField } from '@/shared/components/form';
import { ChipGroup, FieldFrame, Section, Select, TextInput } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { selectContracts, selectPartners, useAppSelector, useLounge } from '@/store';

import { MAX_DOC_NUMBER_LENGTH } from '../lib/manual-entry-schema';
import type { ManualEntryValues } from '../lib/manual-entry-values';
import { TierChips } from './tier-chips';

const CABIN_OPTIONS = [...Object.values(CABIN_PRESETS).flatMap((letters) => letters[0] ?? []), 'Y'];

type FormProps = { form: UseFormReturn<ManualEntryValues> };

export function DocumentSection({ form, today }: FormProps & { today: string }) {
  const { t } = useTranslation(['desk', 'common']);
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
    setValue('docType', nextDocType);
    // A partner carries over only between the two kinds of card.
    if (!isCard(docType) || !isCard(nextDocType)) changePartner('');
    form.clearErrors();
  }

  return (
    <Section title={t('manualEntry.documentSection')}>
      <View className="gap-4 pt-1">
        <ChipGroup
          label={t('manualEntry.docType')}
          options={DOC_TYPES.map((value) => ({ value, label: t(`common:docTypes.${value}`) }))}
          value={docType}
          onChange={(value) => value !== docType && changeDocType(value)}
        />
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
          <NumberField form={form} docType={docType} isMasked={isPaymentCard(docType, partner)} />
        </FieldRow>
        {docType === 'boardingPass' && <CabinFields form={form} />}
        {tiers.length > 0 && (
          <FieldFrame label={t('manualEntry.tier')}>
            <TierChips
              tiers={tiers}
              value={tier}
              onChange={(value) => setValue('tier', value ?? '', { shouldDirty: true })}
            />
          </FieldFrame>
        )}
      </View>
    </Section>
  );
}

function NumberField({
  form,
  docType,
  isMasked,
}: FormProps & { docType: DocType; isMasked: boolean }) {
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
      inputMode={isMasked ? 'numeric' : 'text'}
      maxLength={MAX_DOC_NUMBER_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

/** The chips enter a cabin's usual letter; the rules compare the letter itself. */
function CabinFields({ form }: FormProps) {
  const { t } = useTranslation('desk');
  const { isTablet } = useLayout();
  const cabin = useWatch({ control: form.control, name: 'cabin' }).toUpperCase();
  return (
    <View className={isTablet ? 'flex-row gap-4' : 'gap-4'}>
      <FieldFrame label={t('manualEntry.cabin')} className={isTablet ? 'flex-1' : undefined}>
        <ChipGroup
          label={t('manualEntry.cabin')}
          options={CABIN_OPTIONS.map((value) => ({
            value,
            label: t(`cabins.${getCabinClass(value)}`),
          }))}
          value={CABIN_OPTIONS.find(
            (value) => cabin && getCabinClass(value) === getCabinClass(cabin),
          )}
          onChange={(value) =>
            form.setValue('cabin', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </FieldFrame>
      <TextField
        control={form.control}
        name="cabin"
        label={t('manualEntry.cabinLetter')}
        maxLength={1}
        autoCapitalize="characters"
        autoCorrect={false}
        className="w-44"
      />
    </View>
  );
}
