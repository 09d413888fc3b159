import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const SEPARATORS = /[\s-]+/g;
const FLIGHT_NUMBER = /^([A-Z]{3}|[A-Z][A-Z0-9]|[0-9][A-Z])0*([0-9]{1,4}[A-Z]?)$/;

/** Returns a booking reference, card number or voucher code without case or separators. */
export function normalizeCode(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

/** Returns "BA117" for "ba 0117", or null if `text` is not a flight number. */
export function normalizeFlightNumber(text: string): string | null {
  const code = normalizeCode(text);
  return FLIGHT_NUMBER.test(code) ? code.replace(FLIGHT_NUMBER, '$1$2') : null;
}

export function getFlightCarrier(flightNo: string): string | null {
  return FLIGHT_NUMBER.exec(flightNo)?.[1] ?? null;
}

/** Returns "A7 412" for "A7412". */
export function formatFlightNumber(flightNo: string): string {
  return flightNo.replace(FLIGHT_NUMBER, '$1 $2');
}

export function hashVoucherCode(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(normalizeCode(code))));
}
