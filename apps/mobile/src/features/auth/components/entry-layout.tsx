import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { BrandPanel } from './brand-panel';

/** Keeps the submit button below the focused field clear of the keyboard. */
const KEYBOARD_MARGIN = 104;
/** A shorter window needs all of its height for the form. */
const MIN_HEIGHT_FOR_BANNER = 1100;

type EntryLayoutProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** A button opposite the logo. */
  action?: ReactNode;
}>;

/** The frame of the screens that come before the desk. */
export function EntryLayout({ title, subtitle, action, children }: EntryLayoutProps) {
  const { t } = useTranslation('common');
  const { isWide, gutter } = useLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 flex-row bg-screen"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isWide && <BrandPanel shape="column" />}
      <View className="flex-1">
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, gap: gutter, padding: gutter }}
        >
          {!isWide && height >= MIN_HEIGHT_FOR_BANNER && <BrandPanel shape="banner" />}
          <View className="w-full max-w-[440px] grow justify-center gap-5 self-center">
            <View className="flex-row items-center gap-3">
              <Logo size={48} />
              <Text variant="title" className="flex-1">
                {t('appName')}
              </Text>
              {action}
            </View>
            <View className="mt-4 gap-1">
              <Text role="heading" variant="figure">
                {title}
              </Text>
              {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            </View>
            {children}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
