/** Turns the text from a camera or reader into a document, without keeping the text. */
import { type BoardingPass, type BoardingPassLeg, parseBoardingPass } from './boarding-pass';
import { normalizeDocument, PAYMENT_CARD_DIGITS_KEPT } from './documents';
import { getLocalDate, resolveJulianDay } from './local-time';
import { hashVoucherCode, normalizeCode } from './normalization';
import type {
  AccessDocument,
  DocumentDraft,
  LoungeFacts,
  PartnerFacts,
  VoucherFacts,
} from './types';

export type Scan =
  | { kind: 'document'; document: AccessDocument }
  | { kind: 'incomplete'; draft: DocumentDraft }
  | { kind: 'paymentCard' }
  | { kind: 'unrecognised' }
  | { kind: 'empty' };

export type ScanContext = {
  lounge: LoungeFacts;
  partners: readonly PartnerFacts[];
  findVoucher: (codeHash: string) => VoucherFacts | null | undefined;
};

/** A symbology identifier such as `]L2` (PDF417), `]Q1` (QR) or `]z0` (Aztec). */
const AIM_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const PASS_START = /(\][A-Z][0-9A-Z])?M[1-9]/gi;
const SURROUNDING_CONTROL_CHARACTERS = /^[^!-\uffff]+|[^ -\uffff]+$/g;
/** Track 1 (`%B<number>^`) or track 2 (`;<number>=`) of ISO 7813, with or without sentinels. */
const MAGNETIC_STRIPE = /^(%?B[\d ]{12,23}\^|[;+]?\d{12,21}=)/i;
const CARD_NUMBER = /^[A-Z0-9]{4,32}$/;

/**
 * Splits `rawText` before each boarding pass. A reader without a terminator delivers scans in
 * quick succession as one read.
 */
export function splitScans(rawText: string): string[] {
  const startsWithPass = readPass(rawText) !== null;
  for (const { index } of rawText.matchAll(PASS_START)) {
    const [head, tail] = [rawText.slice(0, index), rawText.slice(index)];
    // Within a pass of several legs, a later leg can resemble the start of another pass.
    const isHeadComplete = startsWithPass ? readPass(head) !== null : cleanText(head) !== '';
    if (isHeadComplete && readPass(tail)) return [head, ...splitScans(tail)];
  }
  return [rawText];
}

export function classifyScan(rawText: string, context: ScanContext, now: number): Scan {
  const text = cleanText(rawText);
  if (text.trim() === '') return { kind: 'empty' };
  if (isMagneticStripe(text)) return { kind: 'paymentCard' };

  const pass = readPass(rawText);
  if (pass) return classifyPass(pass, context, getLocalDate(now, context.lounge.timezone));

  const code = normalizeCode(text);
  const draft = findVoucherDraft(code, context) ?? findCardDraft(code, context.partners);
  return draft ? { kind: 'incomplete', draft } : { kind: 'unrecognised' };
}

export function isMagneticStripe(text: string): boolean {
  return MAGNETIC_STRIPE.test(text);
}

function cleanText(rawText: string): string {
  return rawText.replace(SURROUNDING_CONTROL_CHARACTERS, '').replace(AIM_PREFIX, '');
}

function readPass(rawText: string): BoardingPass | null {
  const text = cleanText(rawText);
  // A keyboard wedge inverts the case of every letter while Caps Lock is on.
  return parseBoardingPass(text.startsWith('m') ? invertCase(text) : text);
}

function invertCase(text: string): string {
  return text.replace(/[a-z]/gi, (letter) =>
    letter === letter.toLowerCase() ? letter.toUpperCase() : letter.toLowerCase(),
  );
}

function classifyPass(pass: BoardingPass, context: ScanContext, today: string): Scan {
  const leg = chooseLeg(pass.legs, context.lounge.airportIata, today);
  if (!leg) return { kind: 'unrecognised' };
  // Airlines often print the frequent-flyer account on one leg only.
  const accountLeg = [leg, ...pass.legs].find((item) => item.frequentFlyerCarrier) ?? leg;
  const flightDate = getLegDate(leg, today);
  const printedDocument: AccessDocument = {
    docType: 'boardingPass',
    docNumber: leg.pnr ?? '',
    customerName: pass.passengerName,
    flightDate: flightDate ?? '',
    partnerId: null,
    carrier: leg.carrier,
    flightNo: leg.carrier + leg.flightNumber,
    fromAirport: leg.fromAirport,
    toAirport: leg.toAirport,
    cabin: leg.compartment?.toUpperCase() ?? null,
    seat: leg.seat,
    tier: null,
    sequenceNumber: leg.sequenceNumber,
    frequentFlyerCarrier: accountLeg.frequentFlyerCarrier,
    frequentFlyerNumber: accountLeg.frequentFlyerNumber,
  };
  const document = normalizeDocument(printedDocument, context.partners, today);
  return document.docNumber && flightDate
    ? { kind: 'document', document }
    : { kind: 'incomplete', draft: document };
}

/** Returns the leg that departs from `airportIata` (today's, if several do), else the first. */
function chooseLeg(
  legs: readonly BoardingPassLeg[],
  airportIata: string,
  today: string,
): BoardingPassLeg | undefined {
  const departures = legs.filter((leg) => leg.fromAirport === airportIata);
  return departures.find((leg) => getLegDate(leg, today) === today) ?? departures[0] ?? legs[0];
}

function getLegDate(leg: BoardingPassLeg, today: string): string | null {
  return leg.julianDay === null ? null : resolveJulianDay(leg.julianDay, today);
}

function findVoucherDraft(code: string, context: ScanContext): DocumentDraft | null {
  const voucher = context.findVoucher(hashVoucherCode(code));
  return voucher ? { docType: 'voucher', partnerId: voucher.partnerId, docNumber: code } : null;
}

/** The longest matching prefix decides between partners. */
function findCardDraft(code: string, partners: readonly PartnerFacts[]): DocumentDraft | null {
  if (!CARD_NUMBER.test(code)) return null;
  const [match] = partners
    .flatMap((partner) => partner.cardPrefixes.map((prefix) => ({ partner, prefix })))
    .filter(({ prefix }) => code.startsWith(normalizeCode(prefix)))
    .sort((first, second) => second.prefix.length - first.prefix.length);
  if (!match) return null;
  const { id, kind } = match.partner;
  return kind === 'card'
    ? {
        docType: 'membership',
        partnerId: id,
        docNumber: code.slice(-PAYMENT_CARD_DIGITS_KEPT),
      }
    : { docType: 'loyaltyCard', partnerId: id, docNumber: code };
}
