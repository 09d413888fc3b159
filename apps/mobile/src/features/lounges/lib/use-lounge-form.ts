import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type Lounge,
  type LoungeInput,
  useCreateLoungeMutation,
  useLazyListLoungesQuery,
  useUpdateLoungeMutation,
} from '@/shared/api';
import { useEditConflict, useServerErrors } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';

const MAX_CAPACITY = 5000;

function createLoungeSchema(t: TFunction<['lounges', 'common']>) {
  const capacityMessage = t('form.capacityInvalid', { max: MAX_CAPACITY });
  return z.object({
    name: z.string().trim().min(1, t('common:validation.required')),
    airportIata: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, t('form.airportInvalid')),
    terminal: z.string().trim(),
    capacity: z
      .string()
      .trim()
      .regex(/^\d+$/, capacityMessage)
      .transform(Number)
      .pipe(z.number().min(1, capacityMessage).max(MAX_CAPACITY, capacityMessage)),
    timezone: z.string().min(1, t('common:validation.required')),
  });
}

function toLoungeInput({ name, airportIata, terminal, capacity, timezone }: Lounge): LoungeInput {
  return { name, airportIata, terminal, capacity, timezone };
}

function toLoungeFormValues(lounge: Lounge | null) {
  if (lounge) return { ...toLoungeInput(lounge), capacity: String(lounge.capacity) };
  // The time zone has no default: the device's would silently shift another city's bills.
  return { name: '', airportIata: '', terminal: '', capacity: '', timezone: '' };
}

/** Edits `lounge`, or creates one when it is null. */
export function useLoungeForm(lounge: Lounge | null, onSaved: (lounge: Lounge) => void) {
  const { t } = useTranslation(['lounges', 'common']);
  const showSnackbar = useSnackbar();
  const [createLounge] = useCreateLoungeMutation();
  const [updateLounge] = useUpdateLoungeMutation();
  const [fetchLounges] = useLazyListLoungesQuery();
  const form = useForm({
    resolver: zodResolver(createLoungeSchema(t)),
    defaultValues: toLoungeFormValues(lounge),
  });
  const showServerError = useServerErrors(form);
  const { baseline, mergeConflict } = useEditConflict(form, lounge, {
    errorCode: 'loungeChanged',
    message: t('form.conflict'),
    fetchLatest: async (loungeId) =>
      (await fetchLounges().unwrap()).find(({ id }) => id === loungeId),
    toFormValues: toLoungeFormValues,
  });

  const submitForm = form.handleSubmit(async (loungeInput) => {
    try {
      const request = baseline
        ? updateLounge({
            loungeId: baseline.id,
            loungeUpdate: { ...loungeInput, expectedValues: toLoungeInput(baseline) },
          })
        : createLounge({ loungeInput });
      const savedLounge = await request.unwrap();
      showSnackbar({ message: t('form.saved', { name: savedLounge.name }) });
      onSaved(savedLounge);
    } catch (error) {
      if (await mergeConflict(error)) return;
      showServerError(error, { messages: { loungeHasVisits: t('form.airportFixed') } });
    }
  });

  return { form, submitForm };
}
