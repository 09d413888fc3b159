import { type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/shared/lib/use-layout';
import { useColors } from '@/shared/theme';

import { ScreenHeader } from './screen-header';
import { ScreenPlacementContext } from './screen-placement';

const FORM_MAX_WIDTH = 760;
/** Room for the hint or error below the focused field. */
const KEYBOARD_MARGIN = 48;

function StickyFooter({ bottomInset, children }: PropsWithChildren<{ bottomInset: number }>) {
  const keyboardHeight = useKeyboardState((state) => state.height);
  // iOS reports an open keyboard of height 0 for the wedge input; it covers none of the inset.
  const coveredInset = Math.min(keyboardHeight, bottomInset);
  return <KeyboardStickyView offset={{ opened: coveredInset }}>{children}</KeyboardStickyView>;
}

type ScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A row of buttons that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `form` scrolls at a readable width; `fixed` leaves scrolling to a list in the content. */
  layout?: 'scroll' | 'form' | 'fixed';
  onRefresh?: () => void;
  isRefreshing?: boolean;
  hasBackButton?: boolean;
}>;

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  layout = 'scroll',
  onRefresh,
  isRefreshing = false,
  hasBackButton,
  children,
}: ScreenProps) {
  const { isTopLevel, isAboveTabBar } = useContext(ScreenPlacementContext);
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const { gutter } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const columnStyle: ViewStyle = {
    paddingHorizontal: gutter,
    ...(layout === 'form' && { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' }),
  };

  return (
    <View
      className="flex-1 bg-screen"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={actions}
        hasBackButton={hasBackButton ?? !isTopLevel}
      />
      {layout === 'fixed' ? (
        <View className="flex-1 gap-3" style={columnStyle}>
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + KEYBOARD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle, { flexGrow: 1, gap: 24, paddingBottom: 24 }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.accent}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <StickyFooter bottomInset={bottomInset}>
          <View
            className="border-t border-divider bg-screen"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className="flex-row items-center justify-end gap-3 py-3" style={columnStyle}>
              {footer}
            </View>
          </View>
        </StickyFooter>
      ) : null}
    </View>
  );
}
