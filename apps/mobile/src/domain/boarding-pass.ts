/** Parser for IATA Resolution 792 bar-coded boarding passes (BCBP). */

export type BoardingPassLeg = {
  pnr: string | null;
  fromAirport: string;
  toAirport: string;
  carrier: string;
  flightNumber: string;
  julianDay: number | null;
  compartment: string | null;
  seat: string | null;
  sequenceNumber: string | null;
  marketingCarrier: string | null;
  frequentFlyerCarrier: string | null;
  frequentFlyerNumber: string | null;
};

export type BoardingPass = { passengerName: string; legs: BoardingPassLeg[] };

type FieldRange = readonly [start: number, end: number];

const HEADER = /^M([1-9])(.{20})./;
const HEADER_LENGTH = 23;

/** The mandatory items up to the Julian day. Some airlines omit everything after it. */
const LEG = /.{7}[A-Z]{6}[A-Z0-9]{2}[A-Z ](?= {0,3}\d)[\d ]{4}[A-Z\d ][\d ]{3}/;
const LEG_LENGTH = 37;
const LEG_FIELDS = {
  pnr: [0, 7],
  fromAirport: [7, 10],
  toAirport: [10, 13],
  carrier: [13, 16],
  flightNumber: [16, 21],
  julianDay: [21, 24],
  compartment: [24, 25],
  seat: [25, 29],
  sequenceNumber: [29, 34],
  conditionalSize: [35, 37],
} as const;
const REPEATED_FIELDS = {
  marketingCarrier: [15, 18],
  frequentFlyerCarrier: [18, 21],
  frequentFlyerNumber: [21, 37],
} as const;

const SIZE_LENGTH = 2;
const VERSION_MARKER = '>';
const VERSION_LENGTH = 2;
const CARRIER_CODE = /^[A-Z0-9]{2}[A-Z]?$/;
const MAX_JULIAN_DAY = 366;

/** Returns the passenger and every leg, or null if `text` is not a boarding pass. */
export function parseBoardingPass(text: string): BoardingPass | null {
  const [, legCount, nameField] = HEADER.exec(text) ?? [];
  const passengerName = nameField?.trim();
  if (!passengerName) return null;

  const legs: BoardingPassLeg[] = [];
  let legText: string | null = text.slice(HEADER_LENGTH);
  while (legs.length < Number(legCount)) {
    if (legText === null || legText.search(LEG) !== 0) return null;
    const conditionalSize = parseSize(legText.slice(...LEG_FIELDS.conditionalSize));
    const conditional = legText.slice(LEG_LENGTH, LEG_LENGTH + conditionalSize);
    legs.push(parseLeg(legText, getRepeatedSection(conditional, legs.length === 0)));
    legText = findNextLeg(legText.slice(LEG_LENGTH), conditionalSize);
  }
  return { passengerName, legs };
}

function parseLeg(legText: string, repeated: string): BoardingPassLeg {
  const julianDay = Number(readField(legText, LEG_FIELDS.julianDay));
  return {
    pnr: readField(legText, LEG_FIELDS.pnr) || null,
    fromAirport: readField(legText, LEG_FIELDS.fromAirport),
    toAirport: readField(legText, LEG_FIELDS.toAirport),
    carrier: readField(legText, LEG_FIELDS.carrier),
    flightNumber: readNumber(legText, LEG_FIELDS.flightNumber),
    julianDay: julianDay >= 1 && julianDay <= MAX_JULIAN_DAY ? julianDay : null,
    compartment: readField(legText, LEG_FIELDS.compartment) || null,
    seat: readNumber(legText, LEG_FIELDS.seat) || null,
    sequenceNumber: readNumber(legText, LEG_FIELDS.sequenceNumber) || null,
    marketingCarrier: readCarrier(repeated, REPEATED_FIELDS.marketingCarrier),
    frequentFlyerCarrier: readCarrier(repeated, REPEATED_FIELDS.frequentFlyerCarrier),
    frequentFlyerNumber: readField(repeated, REPEATED_FIELDS.frequentFlyerNumber) || null,
  };
}

/** Returns the text from the next leg onwards, searching for it if `declaredOffset` is wrong. */
function findNextLeg(text: string, declaredOffset: number): string | null {
  if (text.slice(declaredOffset).search(LEG) === 0) return text.slice(declaredOffset);
  const offset = text.search(LEG);
  return offset === -1 ? null : text.slice(offset);
}

/** On the first leg, the version and the unique section precede the repeated section. */
function getRepeatedSection(conditional: string, isFirstLeg: boolean): string {
  if (!isFirstLeg) return readSizedSection(conditional);
  if (!conditional.startsWith(VERSION_MARKER)) return '';
  const sections = conditional.slice(VERSION_LENGTH);
  return readSizedSection(sections.slice(SIZE_LENGTH + readSizedSection(sections).length));
}

function readSizedSection(text: string): string {
  return text.slice(SIZE_LENGTH, SIZE_LENGTH + parseSize(text.slice(0, SIZE_LENGTH)));
}

function parseSize(hexadecimal: string): number {
  return /^[\dA-F]{2}$/i.test(hexadecimal) ? parseInt(hexadecimal, 16) : 0;
}

function readField(text: string, range: FieldRange): string {
  return text.slice(...range).trim();
}

function readNumber(text: string, range: FieldRange): string {
  return readField(text, range).replace(/^0+(?=\d)/, '');
}

function readCarrier(text: string, range: FieldRange): string | null {
  const carrier = readField(text, range);
  return CARRIER_CODE.test(carrier) ? carrier : null;
}
