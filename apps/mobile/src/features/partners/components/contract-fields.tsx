import { useTranslation } from 'react-i18next';

import type { Lounge, Partner } from '@/shared/api';
import {
  ChipsField,
  DateField,
  FieldRow,
  MultiChipsField,
  SelectField,
  StepperField,
  TextField,
  TimeField,
} from '@/shared/components/form';
import { Section } from '@/shared/components/ui';

import { CONTRACT_STATUSES, MAX_GUEST_ALLOWANCE } from '../lib/contract-form';
import { CURRENCY_OPTIONS } from '../lib/currencies';
import type { ContractControl } from '../lib/use-contract-form';

type FieldsProps = { control: ContractControl };
type AgreementFieldsProps = FieldsProps & {
  partners: readonly Partner[];
  lounges: readonly Lounge[];
  isNew: boolean;
};

export function AgreementFields({ control, partners, lounges, isNew }: AgreementFieldsProps) {
  const { t } = useTranslation('partners');
  const statuses = CONTRACT_STATUSES.filter((status) => !isNew || status !== 'expired');
  return (
    <Section title={t('contract.agreement')} className="gap-3">
      <FieldRow>
        <SelectField
          control={control}
          name="partnerId"
          label={t('contract.partner')}
          options={partners.map(({ id, name }) => ({ value: id, label: name }))}
          isSearchable
          isDisabled={!isNew}
        />
        <TextField control={control} name="name" label={t('contract.name')} maxLength={100} />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="validFrom" label={t('contract.validFrom')} />
        <DateField control={control} name="validTo" label={t('contract.validTo')} />
      </FieldRow>
      <MultiChipsField
        control={control}
        name="loungeIds"
        label={t('contract.lounges')}
        hint={lounges.length === 0 ? t('contract.noLounges') : undefined}
        options={lounges.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <ChipsField
        control={control}
        name="status"
        label={t('contract.status')}
        hint={t('contract.statusHint')}
        options={statuses.map((value) => ({ value, label: t(`phases.${value}`) }))}
      />
    </Section>
  );
}

export function StayFields({ control }: FieldsProps) {
  const { t } = useTranslation('partners');
  return (
    <Section title={t('contract.stay')} className="gap-3">
      <StepperField
        control={control}
        name="guestAllowance"
        label={t('contract.guestAllowance')}
        hint={t('contract.guestAllowanceHint')}
        max={MAX_GUEST_ALLOWANCE}
        className="py-0"
      />
      <FieldRow>
        <TextField
          control={control}
          name="maxStayH"
          label={t('contract.maxStay')}
          inputMode="decimal"
          maxLength={5}
        />
        <TimeField
          control={control}
          name="nextDayCutoffTime"
          label={t('contract.nextDayCutoff')}
          hint={t('contract.nextDayCutoffHint')}
          placeholder={t('contract.noCutoff')}
          isClearable
        />
      </FieldRow>
    </Section>
  );
}

export function PriceFields({ control }: FieldsProps) {
  const { t } = useTranslation('partners');
  return (
    <Section title={t('contract.price')} className="gap-3">
      <FieldRow>
        <SelectField
          control={control}
          name="currency"
          label={t('contract.currency')}
          options={CURRENCY_OPTIONS}
          isSearchable
        />
        <TextField
          control={control}
          name="visitRate"
          label={t('contract.visitRate')}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="guestFee"
          label={t('contract.guestFee')}
          inputMode="decimal"
        />
      </FieldRow>
    </Section>
  );
}
