import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Lounge, useCreateLoungeMutation, useUpdateLoungeMutation } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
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

/** Edits `lounge`, or creates one when it is null. */
export function useLoungeForm(lounge: Lounge | null, onSaved: (lounge: Lounge) => void) {
  const { t } = useTranslation(['lounges', 'common']);
  const showSnackbar = useSnackbar();
  const [createLounge] = useCreateLoungeMutation();
  const [updateLounge] = useUpdateLoungeMutation();
  const form = useForm({
    resolver: zodResolver(createLoungeSchema(t)),
    // The time zone has no default: the device's would silently shift another city's bills.
    defaultValues: {
      name: lounge?.name ?? '',
      airportIata: lounge?.airportIata ?? '',
      terminal: lounge?.terminal ?? '',
      capacity: lounge ? String(lounge.capacity) : '',
      timezone: lounge?.timezone ?? '',
    },
  });
  const showServerError = useServerErrors(form);

  const submitForm = form.handleSubmit(async (loungeInput) => {
    try {
      const request = lounge
        ? updateLounge({ loungeId: lounge.id, loungeUpdate: loungeInput })
        : createLounge({ loungeInput });
      const savedLounge = await request.unwrap();
      showSnackbar({ message: t('form.saved', { name: savedLounge.name }) });
      onSaved(savedLounge);
    } catch (error) {
      showServerError(error, { messages: { loungeHasVisits: t('form.airportFixed') } });
    }
  });

  return { form, submitForm };
}
