/** Ends a read from a reader that sends no terminator. */
export const FRAME_IDLE_TIMEOUT_MS = 500;
/** More than a PDF417, Aztec or QR code holds in byte mode. Longer frames are discarded. */
export const MAX_FRAME_BYTES = 4096;

/** NUL, ETX, Tab, LF and CR. */
const TERMINATOR_BYTES = new Set([0x00, 0x03, 0x09, 0x0a, 0x0d]);

/** Bytes that are not valid UTF-8 are read as ISO 8859-1, the default encoding of barcodes. */
function decodeText(bytes: number[]): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(Uint8Array.from(bytes));
  } catch {
    return String.fromCharCode(...bytes);
  }
}

/** Joins Bluetooth notifications, 20 bytes each by default, into whole reads. */
export function createFrameDecoder(onRead: (text: string) => void) {
  let frame: number[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function endFrame() {
    const text = frame.length > MAX_FRAME_BYTES ? '' : decodeText(frame);
    frame = [];
    if (text.trim() !== '') onRead(text);
  }

  function pushChunk(chunk: Uint8Array) {
    clearTimeout(idleTimer);
    for (const byte of chunk) {
      if (TERMINATOR_BYTES.has(byte)) endFrame();
      else if (frame.length <= MAX_FRAME_BYTES) frame.push(byte);
    }
    if (frame.length > 0) idleTimer = setTimeout(endFrame, FRAME_IDLE_TIMEOUT_MS);
  }

  /** Discards the incomplete frame. */
  function reset() {
    clearTimeout(idleTimer);
    frame = [];
  }

  return { pushChunk, reset };
}
