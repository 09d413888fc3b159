import LogOut from 'lucide-react-native/icons/log-out';
import { useRef } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/shared/components/ui';

const SWIPE_THRESHOLD = 80;

type SwipeToCheckOutProps = PropsWithChildren<{ onCheckOut: () => Promise<void> }>;

export function SwipeToCheckOut({ onCheckOut, children }: SwipeToCheckOutProps) {
  const { t } = useTranslation('visits');
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function completeSwipe(): Promise<void> {
    await onCheckOut();
    // The list recycles this view for another visit, which must not appear swiped.
    swipeableRef.current?.reset();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={() => void completeSwipe()}
      renderRightActions={() => (
        <View aria-hidden className="w-28 items-center justify-center gap-0.5 bg-accent">
          <Icon icon={LogOut} color="onAccent" />
          <Text variant="caption" weight="semibold" color="onAccent" numberOfLines={1}>
            {t('checkOut')}
          </Text>
        </View>
      )}
    >
      <View className="bg-screen">{children}</View>
    </ReanimatedSwipeable>
  );
}
