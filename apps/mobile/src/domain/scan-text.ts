/** Handles what a reader does to the text of a scan: prefixes, inverted case and merged reads. */
import { type BoardingPass, parseBoardingPass } from './boarding-pass';

/** A symbology identifier such as `]L2` (PDF417), `]Q1` (QR) or `]z0` (Aztec). */
const AIM_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const PASS_START = /(\][A-Z][0-9A-Z])?M[1-9]/gi;
/** A card number or voucher code at the end of a read, with its symbology identifier. */
const TRAILING_CODE = /\][A-Z][0-9A-Z][0-9A-Z -]+$/i;
const SURROUNDING_CONTROL_CHARACTERS = /^[^!-\uffff]+|[^ -\uffff]+$/g;
/** Track 1 (`%B<number>^`) or track 2 (`;<number>=`) of ISO 7813, with or without sentinels. */
const MAGNETIC_STRIPE = /^(%?B[\d ]{12,23}\^|[;+]?\d{12,21}=)/i;

/** Separates the scans that a reader without a terminator delivered as one read. */
export function splitScans(rawText: string): string[] {
  return splitBeforePasses(rawText).flatMap(splitBeforeCodes);
}

/** A code has no fixed form, so only a symbology identifier shows where it starts. */
function splitBeforeCodes(rawText: string): string[] {
  const index = rawText.search(TRAILING_CODE);
  if (index <= 0 || !AIM_PREFIX.test(rawText)) return [rawText];
  return [...splitBeforeCodes(rawText.slice(0, index)), rawText.slice(index)];
}

function splitBeforePasses(rawText: string): string[] {
  const startsWithPass = readPass(rawText) !== null;
  for (const { index } of rawText.matchAll(PASS_START)) {
    const [head, tail] = [rawText.slice(0, index), rawText.slice(index)];
    // Within a pass of several legs, a later leg can resemble the start of another pass.
    const isHeadComplete = startsWithPass ? readPass(head) !== null : cleanText(head) !== '';
    if (isHeadComplete && readPass(tail)) return [head, ...splitBeforePasses(tail)];
  }
  return [rawText];
}

export function isMagneticStripe(text: string): boolean {
  return MAGNETIC_STRIPE.test(text);
}

export function cleanText(rawText: string): string {
  return rawText.replace(SURROUNDING_CONTROL_CHARACTERS, '').replace(AIM_PREFIX, '');
}

export function readPass(rawText: string): BoardingPass | null {
  const text = cleanText(rawText);
  // A keyboard wedge inverts the case of every letter while Caps Lock is on.
  return parseBoardingPass(text.startsWith('m') ? invertCase(text) : text);
}

function invertCase(text: string): string {
  return text.replace(/[a-z]/gi, (letter) =>
    letter === letter.toLowerCase() ? letter.toUpperCase() : letter.toLowerCase(),
  );
}
