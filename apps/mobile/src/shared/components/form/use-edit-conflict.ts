import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/shared/api';

type EditConflictOptions<Entity, Values> = {
  /** The server's error code for an edit of an outdated version. */
  errorCode: string;
  message: string;
  fetchLatest: (id: string) => Promise<Entity | undefined>;
  toFormValues: (entity: Entity) => Values;
};

/**
 * Tracks the `baseline` that an edit is sent against: `entity` as the form was opened with it. A
 * background refetch does not advance it, because saving would then overwrite an unseen change.
 */
export function useEditConflict<Entity extends { id: string }, Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'reset' | 'setError'>,
  entity: Entity | null | undefined,
  { errorCode, message, fetchLatest, toFormValues }: EditConflictOptions<Entity, Values>,
) {
  const [baseline, setBaseline] = useState(entity);

  /** Loads the saved values into the unedited fields. Resolves to whether it handled `error`. */
  async function mergeConflict(error: unknown): Promise<boolean> {
    if (!baseline || toApiError(error).code !== errorCode) return false;
    const latest = await fetchLatest(baseline.id).catch(() => undefined);
    if (!latest) return false;
    form.reset(toFormValues(latest), { keepDirtyValues: true });
    form.setError('root', { type: 'server', message });
    setBaseline(latest);
    return true;
  }

  return { baseline, mergeConflict };
}
