import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Logo } from '@/shared/components/ui';
import { mergeClasses } from '@/shared/lib/merge-classes';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { selectUser, useAppSelector } from '@/store';

import { useActiveItemName } from '../lib/use-destinations';
import { NavigationItems } from './navigation-items';
import { NavigationLabel } from './navigation-label';

const MARGIN = 16;

export function NavigationRail() {
  const { t } = useTranslation('navigation');
  const insets = useSafeAreaInsets();
  const name = useAppSelector(selectUser)?.name ?? '';
  const openTab = useOpenTab();
  const isSettingsActive = useActiveItemName() === 'settings';

  return (
    <View
      className="w-[84px] overflow-hidden rounded-full border border-divider bg-surface"
      style={{
        marginLeft: MARGIN,
        marginTop: insets.top + MARGIN,
        marginBottom: Math.max(insets.bottom, MARGIN),
      }}
    >
      <View className="items-center pb-3 pt-5">
        <Logo />
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        alwaysBounceVertical={false}
        // By default a tap only blurs the focused input, and the wedge input refocuses at once.
        keyboardShouldPersistTaps="handled"
      >
        <NavigationItems />
      </ScrollView>
      <Pressable
        role="button"
        aria-label={t('account', { name })}
        onPress={() => openTab('/settings')}
        className="items-center pb-5 active:opacity-60"
      >
        <View
          className={mergeClasses(
            'rounded-full border-2',
            isSettingsActive ? 'border-accent' : 'border-transparent',
          )}
        >
          <Avatar name={name} />
        </View>
        <NavigationLabel label={t('destinations.settings.label')} isActive={isSettingsActive} />
      </Pressable>
    </View>
  );
}
