/** Ends a read from a reader that sends no terminator. */
export const WEDGE_IDLE_TIMEOUT_MS = 300;
/** Longer than any render, and short because the text can be a payment card's track. */
const DELIVERED_TEXT_RETENTION_MS = 10_000;

const TERMINATORS = /[\r\n\t]+/;

type WedgeBufferOptions = { onRead: (text: string) => void; clearInput: () => void };

/**
 * Splits the content of the input that a keyboard wedge types into, into reads.
 *
 * The native input ignores `clear()` if the next scan has already started, so the text that was
 * delivered is remembered and skipped.
 */
export function createWedgeBuffer({ onRead, clearInput }: WedgeBufferOptions) {
  let inputText = '';
  let deliveredText = '';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(onTimeout: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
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
    restartTimer(reset, DELIVERED_TEXT_RETENTION_MS);
    reads.filter((text) => text.trim() !== '').forEach((text) => onRead(text));
  }

  function update(text: string) {
    const wasCleared = text.length <= deliveredText.length || !text.startsWith(deliveredText);
    if (wasCleared) deliveredText = '';
    inputText = text;
    // After a long render an overdue timer can run before the queued keystrokes. They still
    // arrive during the second half of the timeout.
    const halfTimeoutMs = WEDGE_IDLE_TIMEOUT_MS / 2;
    restartTimer(() => restartTimer(flush, halfTimeoutMs), halfTimeoutMs);
  }

  return { update, flush, reset };
}
