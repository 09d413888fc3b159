import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/ui';

export function NotFoundScreen() {
  const { t } = useTranslation('navigation');
  const router = useRouter();
  return (
    <EmptyState
      icon={Compass}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
    />
  );
}
