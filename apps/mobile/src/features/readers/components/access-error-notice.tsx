import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Action, EmptyState } from '@/shared/components/ui';
import { usePlatform } from '@/shared/platform';

import type { BluetoothAccessError } from '../lib/use-bluetooth-access';

type AccessErrorNoticeProps = { error: BluetoothAccessError; onRequestPermission: () => void };

export function AccessErrorNotice({ error, onRequestPermission }: AccessErrorNoticeProps) {
  const { t } = useTranslation(['readers', 'common']);
  const { system } = usePlatform();
  const actions: Partial<Record<BluetoothAccessError, Action>> = {
    denied: { label: t('accessErrors.denied.action'), onPress: onRequestPermission },
    blocked: { label: t('common:actions.openSettings'), onPress: system.openSettings },
    off: { label: t('common:actions.openSettings'), onPress: system.openBluetoothSettings },
  };

  return (
    // Without a button, the screen has nothing else that a keyboard can focus to scroll it.
    <View tabIndex={actions[error] ? undefined : 0}>
      <EmptyState
        icon={BluetoothOff}
        tone="warning"
        title={t(`accessErrors.${error}.title`)}
        message={t(`accessErrors.${error}.message`)}
        action={actions[error]}
        className="px-0 py-6"
      />
    </View>
  );
}
