import { useEffect, useEffectEvent, useRef } from 'react';
import { TextInput } from 'react-native';

import { usePlatform } from '@/shared/platform';

import { createWedgeBuffer } from '../lib/wedge-buffer';

const FOCUS_CHECK_INTERVAL_MS = 150;

/**
 * The hidden input that a keyboard-wedge reader types into. It holds the focus whenever no other
 * text field does, so that a scan's Enter never presses a button.
 */
export function WedgeInput({ onRead }: { onRead: (text: string) => void }) {
  const { system } = usePlatform();
  const inputRef = useRef<TextInput>(null);
  const bufferRef = useRef<ReturnType<typeof createWedgeBuffer>>(null);
  const deliverRead = useEffectEvent(onRead);

  function reclaimFocus() {
    if (!system.hasFocusedTextInput()) inputRef.current?.focus();
  }
  const checkFocus = useEffectEvent(reclaimFocus);

  useEffect(() => {
    const buffer = createWedgeBuffer({
      onRead: (text) => deliverRead(text),
      clearInput: () => inputRef.current?.clear(),
    });
    bufferRef.current = buffer;
    inputRef.current?.focus();
    // No event reports that another field, in a dialog for example, has released the focus.
    const intervalId = setInterval(() => checkFocus(), FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      buffer.reset();
    };
  }, []);

  return (
    <TextInput
      ref={inputRef}
      testID="wedge-input"
      aria-hidden
      tabIndex={-1}
      showSoftInputOnFocus={false}
      // iPadOS would still show its shortcut bar, which counts as an open keyboard.
      disableKeyboardShortcuts
      // With any other keyboard type, iOS can replace the ' and -- of a read with ’ and —.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => bufferRef.current?.update(text)}
      onSubmitEditing={() => bufferRef.current?.flush()}
      onBlur={() => {
        // A Tab terminator moves the focus instead of submitting.
        bufferRef.current?.flush();
        setTimeout(reclaimFocus);
      }}
      className="absolute left-0 top-0 h-px w-px p-0 opacity-0"
    />
  );
}
