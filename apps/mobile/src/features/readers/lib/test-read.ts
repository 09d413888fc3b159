import type { Scan } from '@/domain/scan';
import type { DocumentDraft } from '@/domain/types';

/** A run of digits as long as a card number, or the field separator of a magnetic stripe. */
const POSSIBLE_CARD_DATA = /(\d[ -]?){12}|\^/;
/** The start of a magnetic track, which can follow a pass from a reader with no terminator. */
const MAGNETIC_TRACK = /%B\d{12}|\d{12}=/i;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

export type TestRead = {
  kind: Scan['kind'];
  document: DocumentDraft | null;
  characterCount: number;
  /** Null when the read may hold payment-card data, which is neither shown nor kept. */
  text: string | null;
};

function getDocument(scan: Scan): DocumentDraft | null {
  if (scan.kind === 'document') return scan.document;
  return scan.kind === 'incomplete' ? scan.draft : null;
}

export function describeTestRead(text: string, scan: Scan): TestRead {
  const document = getDocument(scan);
  // A pass holds long runs of digits of its own, such as ticket and bag tag numbers.
  const cardPattern = document?.docType === 'boardingPass' ? MAGNETIC_TRACK : POSSIBLE_CARD_DATA;
  const isWithheld =
    scan.kind === 'paymentCard' || document?.docType === 'membership' || cardPattern.test(text);

  return {
    kind: scan.kind,
    document,
    characterCount: text.length,
    text: isWithheld ? null : text.replace(CONTROL_CHARACTERS, '·'),
  };
}
