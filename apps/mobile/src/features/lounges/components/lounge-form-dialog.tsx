import { useTranslation } from 'react-i18next';

import { type Lounge, useListTimeZonesQuery } from '@/shared/api';
import { FieldRow, OnlineFormDialog, SelectField, TextField } from '@/shared/components/form';
import { QueryState, Skeleton } from '@/shared/components/ui';

import { describeTimeZone } from '../lib/time-zones';
import { useLoungeForm } from '../lib/use-lounge-form';

type LoungeFormDialogProps = {
  lounge: Lounge | null;
  onSaved: (lounge: Lounge) => void;
  onClose: () => void;
};

export function LoungeFormDialog({ lounge, onSaved, onClose }: LoungeFormDialogProps) {
  const { t } = useTranslation('lounges');
  const timeZonesQuery = useListTimeZonesQuery();
  const { form, submitForm } = useLoungeForm(lounge, onSaved);
  const { control, formState } = form;

  return (
    <OnlineFormDialog
      title={lounge ? t('form.editTitle') : t('add')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        maxLength={100}
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          control={control}
          name="airportIata"
          label={t('form.airport')}
          hint={t('form.airportHint')}
          maxLength={3}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="terminal"
          label={t('form.terminal')}
          hint={t('form.terminalHint')}
          maxLength={40}
        />
      </FieldRow>
      <TextField
        control={control}
        name="capacity"
        label={t('form.capacity')}
        hint={t('form.capacityHint')}
        inputMode="numeric"
      />
      <QueryState query={timeZonesQuery} skeleton={<Skeleton className="h-20 rounded-input" />}>
        {(timeZones) => (
          <SelectField
            control={control}
            name="timezone"
            label={t('form.timezone')}
            hint={t('form.timezoneHint')}
            options={timeZones.map(describeTimeZone)}
            isSearchable
          />
        )}
      </QueryState>
    </OnlineFormDialog>
  );
}
