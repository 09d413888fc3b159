import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Action, EmptyState } from '@/shared/components/ui';
import { usePlatform } from '@/shared/platform';

import type { BluetoothObstacle } from '../lib/use-bluetooth-access';

type ObstacleNoticeProps = { obstacle: BluetoothObstacle; onRequestPermission: () => void };

export function ObstacleNotice({ obstacle, onRequestPermission }: ObstacleNoticeProps) {
  const { t } = useTranslation(['readers', 'common']);
  const { system } = usePlatform();
  const actions: Partial<Record<BluetoothObstacle, Action>> = {
    denied: { label: t('obstacles.denied.action'), onPress: onRequestPermission },
    blocked: { label: t('common:actions.openSettings'), onPress: system.openSettings },
    off: { label: t('common:actions.openSettings'), onPress: system.openBluetoothSettings },
  };

  return (
    // Without a button, the screen has nothing else that a keyboard can focus to scroll it.
    <View tabIndex={actions[obstacle] ? undefined : 0}>
      <EmptyState
        icon={BluetoothOff}
        tone="warning"
        title={t(`obstacles.${obstacle}.title`)}
        message={t(`obstacles.${obstacle}.message`)}
        action={actions[obstacle]}
        className="px-0 py-6"
      />
    </View>
  );
}
