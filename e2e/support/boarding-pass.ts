import { TODAY } from './scenario';

const MILLISECONDS_PER_DAY = 86_400_000;

/** A Business pass for A7 412, which the `basic` scenario admits at the default lounge. */
export const DEFAULT_PASS = {
  customerName: 'FERREIRA/ISABEL MRS',
  docNumber: 'K7Q2ZP',
  fromAirport: 'LHR',
  toAirport: 'JFK',
  flightNo: 'A7412',
  flightDate: TODAY,
  cabin: 'J',
  seat: '4A',
  sequenceNumber: '25',
};

export type PassFields = typeof DEFAULT_PASS;

/** Returns the barcode text of a boarding pass with one leg, or one leg per argument. */
export function buildBoardingPass(
  firstLeg: Partial<PassFields> = {},
  ...laterLegs: Partial<PassFields>[]
): string {
  const legs = [firstLeg, ...laterLegs].map((leg) => encodeLeg({ ...DEFAULT_PASS, ...leg }));
  const name = (firstLeg.customerName ?? DEFAULT_PASS.customerName).slice(0, 20).padEnd(20);
  return `M${legs.length}${name}E${legs.join('')}`;
}

function encodeLeg(leg: PassFields): string {
  return [
    leg.docNumber.padEnd(7),
    leg.fromAirport,
    leg.toAirport,
    leg.flightNo.slice(0, 2).padEnd(3),
    leg.flightNo.slice(2).padStart(4, '0').padEnd(5),
    String(getDayOfYear(leg.flightDate)).padStart(3, '0'),
    leg.cabin,
    leg.seat.padStart(4, '0'),
    leg.sequenceNumber.padStart(4, '0').padEnd(5),
    '100',
  ].join('');
}

function getDayOfYear(day: string): number {
  const startOfYear = Date.parse(`${day.slice(0, 4)}-01-01`);
  return (Date.parse(day) - startOfYear) / MILLISECONDS_PER_DAY + 1;
}
