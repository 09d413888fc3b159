import fc from 'fast-check';

import { type BoardingPassLeg, parseBoardingPass } from './boarding-pass';

const PROPERTY_OPTIONS = { seed: 792, numRuns: 300 };
const HEADER = 'M1FERREIRA/ISABEL MRS E';
const LEG = 'QK7P2M LHRJFKA7 0412 132J004A0041 1';

const matching = (pattern: RegExp) => fc.stringMatching(pattern);
const numberText = (max: number) => fc.integer({ min: 1, max }).map(String);
const carrierCode = matching(/^[A-Z][A-Z0-9]$/);
const legs = fc.array(
  fc.record({
    pnr: matching(/^[A-Z0-9]{5,7}$/),
    fromAirport: matching(/^[A-Z]{3}$/),
    toAirport: matching(/^[A-Z]{3}$/),
    carrier: carrierCode,
    flightNumber: numberText(9999),
    julianDay: fc.integer({ min: 1, max: 366 }),
    compartment: matching(/^[A-Z]$/),
    seat: matching(/^[1-9][0-9]?[A-K]$/),
    sequenceNumber: numberText(999),
    marketingCarrier: carrierCode,
    frequentFlyerCarrier: carrierCode,
    frequentFlyerNumber: matching(/^[A-Z0-9]{4,16}$/),
  }),
  { minLength: 1, maxLength: 4 },
);

function prefixSize(section: string): string {
  return section.length.toString(16).toUpperCase().padStart(2, '0') + section;
}

function encodeLeg(leg: BoardingPassLeg, index: number): string {
  const left = (value: string | null, width: number) => String(value).padEnd(width);
  const right = (value: string | number | null, width: number) =>
    String(value).padStart(width, '0');
  const repeated = prefixSize(
    `1250000000001 0${left(leg.marketingCarrier, 3)}${left(leg.frequentFlyerCarrier, 3)}` +
      left(leg.frequentFlyerNumber, 16),
  );
  return (
    `${left(leg.pnr, 7)}${leg.fromAirport}${leg.toAirport}${left(leg.carrier, 3)}` +
    `${right(leg.flightNumber, 4)} ${right(leg.julianDay, 3)}${leg.compartment}` +
    `${right(leg.seat, 4)}${right(leg.sequenceNumber, 4)} 1` +
    prefixSize(index === 0 ? `>6${prefixSize('0WW7131BA7 ')}${repeated}` : repeated)
  );
}

test('parses every field of every leg that was encoded', () => {
  const property = fc.property(legs, (expected) => {
    const text = HEADER.replace('1', String(expected.length)) + expected.map(encodeLeg).join('');

    expect(parseBoardingPass(text)).toEqual({
      passengerName: 'FERREIRA/ISABEL MRS',
      legs: expected,
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps the mandatory fields whatever follows them', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (suffix) => {
    expect(parseBoardingPass(HEADER + LEG + suffix)?.legs).toMatchObject([
      { pnr: 'QK7P2M', flightNumber: '412', julianDay: 132, compartment: 'J', seat: '4A' },
    ]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('returns null for arbitrary text after a valid header', () => {
  const property = fc.property(fc.string({ maxLength: 200 }), (suffix) => {
    expect(parseBoardingPass(HEADER + suffix)).toBeNull();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('finds the second leg if the size of the first conditional section is damaged', () => {
  const text = `M2FERREIRA/ISABEL MRS E${LEG}??>60000QK7P2M JFKMIAM4 0088 133F001A0007 100`;

  expect(parseBoardingPass(text)?.legs.map((leg) => leg.toAirport)).toEqual(['JFK', 'MIA']);
});

test('parses left-justified numbers and a three-letter carrier', () => {
  expect(parseBoardingPass(`${HEADER}QK7P2MXLHRJFKAUR61   9   4A  41   100`)?.legs).toMatchObject([
    { carrier: 'AUR', flightNumber: '61', julianDay: 9, compartment: null, sequenceNumber: '41' },
  ]);
});

test('parses a pass that ends after the Julian day', () => {
  expect(parseBoardingPass(HEADER + LEG.slice(0, 24))?.legs).toMatchObject([
    { julianDay: 132, compartment: null, seat: null, sequenceNumber: null },
  ]);
});

test.each([
  ['a pass that ends inside the Julian day', HEADER + LEG.slice(0, 23)],
  ['a pass with fewer legs than it declares', `M2FERREIRA/ISABEL MRS E${LEG}00`],
  ['a pass without a name', `M1${' '.repeat(20)}E${LEG}00`],
  ['a voucher code that starts with M1', 'M1-SUMMER-4410'],
])('returns null for %s', (_, text) => {
  expect(parseBoardingPass(text)).toBeNull();
});
