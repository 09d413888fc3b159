import BottomSheet, {
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  type BottomSheetHandleProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDismissSnackbar, useModalRegistration } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { backdropColor, radii, useColors } from '@/shared/theme';

const MAX_WIDTH = 940;
const TABLET_MARGIN = 24;
const TOP_MARGIN = 12;
const ANIMATION = { duration: 180 };

/** The sheet takes component types. Passing the content by context avoids remounting them. */
const SlotsContext = createContext<{
  headerHeight?: number;
  footer?: ReactNode;
  setSheetTop?: (position: SharedValue<number>) => void;
}>({});

/**
 * The draggable area under the header. It also exposes the sheet's position, because the value
 * behind the sheet's `animatedPosition` prop is one frame late.
 */
function SheetHandle({ animatedPosition }: BottomSheetHandleProps) {
  const { headerHeight, setSheetTop } = useContext(SlotsContext);
  useEffect(() => setSheetTop?.(animatedPosition), [animatedPosition, setSheetTop]);
  return <View style={{ height: headerHeight }} />;
}

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{useContext(SlotsContext).footer}</BottomSheetFooter>;
}

/** A stray tap outside the sheet must not discard an undecided customer. */
function SheetBackdrop({ style, animatedIndex }: BottomSheetBackdropProps) {
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return <Animated.View style={[style, { backgroundColor: backdropColor }, fadeStyle]} />;
}

function SheetBackground({ style }: Pick<BottomSheetBackdropProps, 'style'>) {
  const { surface } = useColors();
  const corners = { borderTopLeftRadius: radii.sheet + 2, borderTopRightRadius: radii.sheet + 2 };
  return <View style={[style, corners, { backgroundColor: surface }]} />;
}

type DeskSheetProps = PropsWithChildren<{
  label: string;
  header: ReactNode;
  footer: ReactNode;
  isLocked?: boolean;
  onClose: () => void;
}>;

/**
 * A bottom sheet above the navigation. It is open while mounted. The sheet needs several frames to
 * measure itself, so `header` is drawn over it: at the bottom edge at once, then rising with it.
 */
export function DeskSheet({
  label,
  header,
  footer,
  isLocked = false,
  onClose,
  children,
}: DeskSheetProps) {
  const { width, height } = useWindowDimensions();
  const { isTablet, gutter } = useLayout();
  const dismissSnackbar = useDismissSnackbar();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [containerHeight, setContainerHeight] = useState(0);
  const [sheetTop, setSheetTop] = useState<SharedValue<number> | null>(null);
  const headerStyle = useAnimatedStyle(() => {
    const headerBottom = (sheetTop?.get() ?? containerHeight) + headerHeight;
    return { transform: [{ translateY: Math.min(0, headerBottom - containerHeight) }] };
  });
  const sideMargin = isTablet ? Math.max(TABLET_MARGIN, (width - MAX_WIDTH) / 2) : 0;

  useModalRegistration();
  // A notice about the previous customer would cover this one's details or buttons.
  useEffect(() => dismissSnackbar(), [dismissSnackbar]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isLocked) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, onClose]);

  const footerBar = (
    <View
      className="border-t border-divider bg-surface pt-4"
      style={{ paddingHorizontal: gutter, paddingBottom: Math.max(insets.bottom, gutter) }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        // React Native's View does not map `aria-modal` to this prop.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={isLocked ? undefined : onClose}
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View
          pointerEvents="box-none"
          style={[styles.header, { left: sideMargin, right: sideMargin }, headerStyle]}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </Animated.View>
        <SlotsContext value={{ headerHeight, footer: footerBar, setSheetTop }}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            enableOverDrag={false}
            enablePanDownToClose={!isLocked}
            maxDynamicContentSize={height - insets.top - TOP_MARGIN}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={SheetFooter}
            onClose={onClose}
            style={{ marginHorizontal: sideMargin }}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="always"
              contentContainerStyle={{ padding: gutter, paddingBottom: 16 }}
            >
              {children}
              <View style={{ height: footerHeight }} />
            </BottomSheetScrollView>
          </BottomSheet>
        </SlotsContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', bottom: 0, zIndex: 1 },
});
