import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/local-time';
import { formatFlightNumber } from '@/domain/normalization';
import { useSetFlightMutation } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { useSnackbar } from '@/shared/components/ui';
import { getFlightKey, selectFlights, useAppSelector, useLounge, useNow } from '@/store';

import type { BoardEntry } from './board';
import { createFlightSchema, toFlightEdit, toFormValues } from './flight-form';

/** Edits the flight of `entry`, or adds one when it is null. */
export function useFlightForm(entry: BoardEntry | null, onSaved: () => void) {
  const { t } = useTranslation(['flights', 'common']);
  const { id: loungeId, timezone } = useLounge();
  const today = getLocalDate(useNow().getTime(), timezone);
  const flights = useAppSelector(selectFlights);
  const showSnackbar = useSnackbar();
  const [setFlight] = useSetFlightMutation();
  const form = useForm({
    resolver: zodResolver(createFlightSchema(t)),
    defaultValues: toFormValues(entry, today, timezone),
  });
  const showServerError = useServerErrors(form);

  const submitForm = form.handleSubmit(async (values) => {
    // The request is an upsert: adding a known flight again would silently replace it.
    if (!entry && flights.some((flight) => getFlightKey(flight) === getFlightKey(values))) {
      form.setError('flightNo', { message: t('form.alreadyListed') });
      return;
    }
    try {
      const flightEdit = toFlightEdit(values, entry?.flight ?? null, timezone);
      await setFlight({ loungeId, flightEdit }).unwrap();
      showSnackbar({ message: t('form.saved', { flight: formatFlightNumber(values.flightNo) }) });
      onSaved();
    } catch (error) {
      showServerError(error);
    }
  });

  return { form, today, submitForm };
}
