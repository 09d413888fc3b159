import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '@/shared/theme';

import { IconButton } from './button';
import { DialogScrollView } from './dialog-scroll-view';
import { FadeIn } from './fade-in';
import { useModalRegistration } from './modal-layer';
import { Text } from './text';

const MAX_WIDTHS = { small: 420, medium: 520, large: 760 };
const WINDOW_MARGIN = 16;
/** Fits the title, one field and the footer. A phone in landscape has less above its keyboard. */
const MIN_FULL_HEIGHT = 260;

export type DialogProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** A row of buttons below the content. */
  footer?: ReactNode;
  size?: keyof typeof MAX_WIDTHS;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  hasCloseButton?: boolean;
}>;

function DialogModal({
  title,
  onClose,
  footer,
  size = 'medium',
  isScrollable = true,
  hasCloseButton = true,
  children,
}: Omit<DialogProps, 'isVisible'>) {
  const { t } = useTranslation('common');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = height - insets.top - insets.bottom - keyboardHeight - 2 * WINDOW_MARGIN;
  const isKeyboardOpen = keyboardHeight > 0;
  const isContentOnly = isKeyboardOpen && maxHeight < MIN_FULL_HEIGHT;
  useModalRegistration();

  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t('actions.dismiss')}
      style={{ alignItems: 'center', paddingBottom: keyboardHeight }}
      contentContainerStyle={{ borderRadius: radii.sheet }}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="overflow-hidden rounded-sheet border border-divider bg-surface pb-5"
        style={{ width: Math.min(MAX_WIDTHS[size], width - 2 * WINDOW_MARGIN), maxHeight }}
      >
        {isContentOnly ? (
          <View className="h-3" />
        ) : (
          <View className="min-h-[72px] flex-row items-center gap-2 pb-1 pl-6 pr-3 pt-3">
            <Text role="heading" variant="section" className="flex-1 py-3">
              {title}
            </Text>
            {hasCloseButton && (
              <IconButton icon={X} variant="ghost" label={t('actions.close')} onPress={onClose} />
            )}
          </View>
        )}
        {isScrollable ? (
          <DialogScrollView isKeyboardOpen={isKeyboardOpen}>{children}</DialogScrollView>
        ) : (
          <View className="shrink gap-2 px-6">{children}</View>
        )}
        {footer && !isContentOnly ? (
          <View className="flex-row flex-wrap justify-end gap-2 px-6 pt-5">{footer}</View>
        ) : null}
      </View>
    </Modal>
  );
}

export function Dialog({ isVisible, ...modalProps }: DialogProps) {
  // Portals stack in mounting order, so mounting on opening puts the newest dialog on top.
  if (!isVisible) return null;
  return (
    <Portal>
      {/* Paper does not animate a modal that is visible when it mounts. */}
      <FadeIn>
        <DialogModal {...modalProps} />
      </FadeIn>
    </Portal>
  );
}
