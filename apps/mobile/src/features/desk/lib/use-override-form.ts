import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApproveOverrideMutation } from '@/shared/api';
import { useServerErrors } from '@/shared/components/form';
import { generateId, useAppDispatch, useHasRole, useLounge } from '@/store';

import type { Override } from './use-admission';

export const OVERRIDE_PRESETS = ['partnerRequest', 'disruption', 'assistance', 'goodwill'] as const;
export const OTHER_REASON = 'other';
export const MAX_OVERRIDE_REASON_LENGTH = 200;

function createOverrideSchema(t: TFunction<['desk', 'common']>, needsApproval: boolean) {
  return z
    .object({
      preset: z.string().min(1, t('override.reasonRequired')),
      ownReason: z.string().trim(),
      email: needsApproval
        ? z
            .string()
            .trim()
            .pipe(z.email(t('common:validation.email')))
        : z.string(),
      password: z.string().min(needsApproval ? 1 : 0, t('common:validation.required')),
    })
    .refine(({ preset, ownReason }) => preset !== OTHER_REASON || ownReason !== '', {
      path: ['ownReason'],
      error: t('override.reasonRequired'),
    });
}

/** Collects a reason and, when an agent is signed in, a supervisor's signed approval. */
export function useOverrideForm(onOverride: (override: Override) => Promise<void>) {
  const { t } = useTranslation(['desk', 'common']);
  const dispatch = useAppDispatch();
  const lounge = useLounge();
  const needsApproval = !useHasRole('supervisor');
  const [approveOverride] = useApproveOverrideMutation();
  const form = useForm({
    resolver: zodResolver(createOverrideSchema(t, needsApproval)),
    defaultValues: { preset: '', ownReason: '', email: '', password: '' },
  });
  const showServerError = useServerErrors(form);

  async function requestApproval(email: string, password: string) {
    const id = dispatch(generateId());
    try {
      const { approval } = await approveOverride({
        loungeId: lounge.id,
        approvalRequest: { writeId: id, email, password },
      }).unwrap();
      return { id, approval };
    } catch (error) {
      showServerError(error, { messages: { approvalDenied: t('override.approvalDenied') } });
      return null;
    }
  }

  const submit = form.handleSubmit(async ({ preset, ownReason, email, password }) => {
    const approval = needsApproval ? await requestApproval(email, password) : {};
    const overrideReason = preset === OTHER_REASON ? ownReason : preset;
    if (approval) await onOverride({ ...approval, overrideReason });
  });

  return { form, needsApproval, submit };
}
