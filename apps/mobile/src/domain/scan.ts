/** Turns the text from a camera or reader into a document, without keeping the text. */
import type { BoardingPass, BoardingPassLeg } from './boarding-pass';
import { normalizeDocument, PAYMENT_CARD_DIGITS_KEPT } from './documents';
import { getLocalDate, resolveJulianDay } from './local-time';
import { hashVoucherCode, normalizeCode } from './normalization';
import { cleanText, isMagneticStripe, readPass } from './scan-text';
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

const CARD_NUMBER = /^[A-Z0-9]{4,32}$/;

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

/** The longest matching prefix decides between partners, and then an active partner. */
function findCardDraft(code: string, partners: readonly PartnerFacts[]): DocumentDraft | null {
  if (!CARD_NUMBER.test(code)) return null;
  const [match] = partners
    .flatMap((partner) => partner.cardPrefixes.map((prefix) => ({ partner, prefix })))
    .filter(({ prefix }) => code.startsWith(normalizeCode(prefix)))
    .sort(
      (first, second) =>
        second.prefix.length - first.prefix.length ||
        Number(second.partner.active) - Number(first.partner.active),
    );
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
