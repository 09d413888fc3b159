import { type PropsWithChildren, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, TextInput, View } from 'react-native';

/** Room for the hint or error below the focused field. */
const FIELD_MARGIN = 28;

type DialogScrollViewProps = PropsWithChildren<{ isKeyboardOpen: boolean }>;

/** The keyboard shrinks a dialog, and iOS does not then scroll the focused field into view. */
export function DialogScrollView({ isKeyboardOpen, children }: DialogScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardOpen || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    // The callback is not called for an input outside this dialog.
    focusedInput?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} className="gap-4 px-6 pb-1">
        {children}
      </View>
    </ScrollView>
  );
}
