import Armchair from 'lucide-react-native/icons/armchair';
import { useTranslation } from 'react-i18next';

import { FirstSyncState } from '@/features/sync';
import { EmptyState } from '@/shared/components/ui';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectHasSynced, useAppSelector } from '@/store';

export function EmptyLounge() {
  const { t } = useTranslation('visits');
  const openTab = useOpenTab();
  const hasSynced = useAppSelector(selectHasSynced);

  if (!hasSynced) return <FirstSyncState />;
  return (
    <EmptyState
      icon={Armchair}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => openTab('/desk') }}
    />
  );
}
