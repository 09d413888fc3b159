import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/local-time';
import { formatFlightNumber } from '@/domain/normalization';
import { ChipsField, DateField, FieldRow, TextField, TimeField } from '@/shared/components/form';
import { FormDialog } from '@/shared/components/ui';

import type { BoardEntry } from '../lib/board';
import { FLIGHT_STATUSES } from '../lib/flight-form';
import { useFlightForm } from '../lib/use-flight-form';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

type FlightFormDialogProps = { entry: BoardEntry | null; onSaved: () => void; onClose: () => void };

export function FlightFormDialog({ entry, onSaved, onClose }: FlightFormDialogProps) {
  const { t } = useTranslation('flights');
  const { form, today, submitForm } = useFlightForm(entry, onSaved);
  const { control, formState } = form;

  return (
    <FormDialog
      isVisible
      title={entry ? t('form.editTitle', { flight: formatFlightNumber(entry.flightNo) }) : t('add')}
      isBusy={formState.isSubmitting}
      isDirty={formState.isDirty}
      error={formState.errors.root?.message}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {!entry && (
        <FieldRow>
          <TextField
            control={control}
            name="flightNo"
            label={t('form.flightNo')}
            maxLength={12}
            {...CODE_INPUT_PROPS}
          />
          <DateField
            control={control}
            name="date"
            label={t('form.date')}
            minDay={addDays(today, -1)}
            maxDay={addDays(today, 1)}
          />
        </FieldRow>
      )}
      <ChipsField
        control={control}
        name="status"
        label={t('columns.status')}
        options={FLIGHT_STATUSES.map((value) => ({
          value,
          label: t(`statuses.${value}`),
        }))}
      />
      <FieldRow>
        <TimeField control={control} name="sched" label={t('scheduled')} />
        <TimeField control={control} name="estimated" label={t('expected')} isClearable />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="gate"
          label={t('columns.gate')}
          maxLength={10}
          {...CODE_INPUT_PROPS}
        />
        <TextField
          control={control}
          name="toAirport"
          label={t('columns.destination')}
          hint={t('form.toAirportHint')}
          maxLength={3}
          {...CODE_INPUT_PROPS}
        />
      </FieldRow>
    </FormDialog>
  );
}
