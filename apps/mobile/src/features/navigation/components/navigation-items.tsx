import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectReviewCount, useAppSelector } from '@/store';

import type { Destination } from '../lib/destinations';
import { useActiveItemName, useDestinations } from '../lib/use-destinations';
import { NavigationLabel } from './navigation-label';

const MAX_BADGE_COUNT = 99;

type NavigationItemProps = {
  destination: Destination;
  isActive: boolean;
  reviewCount: number;
  onPress: () => void;
  className?: string;
};

function NavigationItem({
  destination,
  isActive,
  reviewCount,
  onPress,
  className,
}: NavigationItemProps) {
  const { t } = useTranslation('navigation');
  const label = t(`destinations.${destination.name}.label`);
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      aria-label={reviewCount > 0 ? t('labelWithReviewCount', { label, reviewCount }) : label}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center gap-0.5 py-1 active:opacity-60',
        className,
      )}
    >
      <View
        className={mergeClasses(
          'h-9 w-[52px] items-center justify-center rounded-full',
          isActive ? 'bg-accent-tint' : 'bg-transparent',
        )}
      >
        <Icon icon={destination.icon} color={isActive ? 'accent' : 'muted'} size={22} />
        {reviewCount > 0 && (
          <View className="absolute -top-0.5 left-[30px] h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
            <Text variant="micro" color="onStatus" allowFontScaling={false}>
              {reviewCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reviewCount}
            </Text>
          </View>
        )}
      </View>
      <NavigationLabel label={label} isActive={isActive} />
    </Pressable>
  );
}

export function NavigationItems({ isHorizontal = false }: { isHorizontal?: boolean }) {
  const { barDestinations, overflowDestinations } = useDestinations();
  const activeName = useActiveItemName();
  const reviewCount = useAppSelector(selectReviewCount);
  const openTab = useOpenTab();
  const isReviewInMore = overflowDestinations.some(({ name }) => name === 'review');
  const badgedName = isReviewInMore ? 'more' : 'review';

  return (
    <View role="tablist" className={isHorizontal ? 'flex-row' : 'grow'}>
      {barDestinations.map((destination) => (
        <NavigationItem
          key={destination.name}
          destination={destination}
          isActive={destination.name === activeName}
          reviewCount={destination.name === badgedName ? reviewCount : 0}
          onPress={() => openTab(`/${destination.name}`)}
          className={isHorizontal ? 'min-h-[68px] flex-1' : 'max-h-[68px] grow'}
        />
      ))}
    </View>
  );
}
