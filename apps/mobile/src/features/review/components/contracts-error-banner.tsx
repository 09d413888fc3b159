import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';

export function ContractsErrorBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['review', 'common']);

  return (
    <Banner
      tone="danger"
      message={t('accept.contractsFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
