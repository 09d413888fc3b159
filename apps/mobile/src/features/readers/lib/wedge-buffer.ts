/** Ends a read from a reader that sends no terminator. */
export const WEDGE_IDLE_TIMEOUT_MS = 300;

const TERMINATORS = /[\r\n\t]+/;

type WedgeBufferOptions = { onRead: (text: string) => void; clearInput: () => void };

/**
 * Splits the content of the input that a keyboard wedge types into, into reads.
 *
 * The native input ignores `clear()` if the next scan has already started, so the text that was
 * delivered is remembered and skipped until the input is idle.
 */
export function createWedgeBuffer({ onRead, clearInput }: WedgeBufferOptions) {
  let inputText = '';
  let deliveredText = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(onIdle: () => void) {
    clearTimeout(timer);
    timer = setTimeout(onIdle, WEDGE_IDLE_TIMEOUT_MS);
  }

  function reset() {
    clearTimeout(timer);
    inputText = '';
    deliveredText = '';
  }

  function flush() {
    const reads = inputText.slice(deliveredText.length).split(TERMINATORS);
    deliveredText = inputText;
    clearInput();
    restartTimer(reset);
    reads.filter((text) => text.trim() !== '').forEach((text) => onRead(text));
  }

  function update(text: string) {
    const wasCleared = text.length <= deliveredText.length || !text.startsWith(deliveredText);
    if (wasCleared) deliveredText = '';
    inputText = text;
    restartTimer(flush);
  }

  return { update, flush, reset };
}
