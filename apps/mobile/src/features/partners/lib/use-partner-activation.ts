import { useTranslation } from 'react-i18next';

import {
  type Partner,
  useDeactivatePartnerMutation,
  useReactivatePartnerMutation,
} from '@/shared/api';
import { useConfirm, useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';

export function usePartnerActivation() {
  const { t } = useTranslation('partners');
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [requestDeactivation] = useDeactivatePartnerMutation();
  const [requestReactivation, { isLoading: isReactivating }] = useReactivatePartnerMutation();

  async function reactivatePartner({ id, name }: Partner) {
    const { error } = await requestReactivation({ partnerId: id });
    showSnackbar({
      message: error ? getErrorMessage(error) : t('activation.reactivated', { name }),
    });
  }

  /** Reversible, but it asks first because every desk starts refusing customers at once. */
  async function deactivatePartner({ id, name }: Partner) {
    const isConfirmed = await confirm({
      title: t('activation.question', { name }),
      message: t('activation.effect'),
      confirmLabel: t('activation.deactivate'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await requestDeactivation({ partnerId: id });
    showSnackbar({
      message: error ? getErrorMessage(error) : t('activation.deactivated', { name }),
    });
  }

  return { deactivatePartner, reactivatePartner, isReactivating };
}
