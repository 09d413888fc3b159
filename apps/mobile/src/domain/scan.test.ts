import data from '../../../../test-data/admission-cases.json';
import { resolveJulianDay } from './local-time';
import { hashVoucherCode } from './normalization';
import { classifyScan } from './scan';

const { lounge, voucher } = data.base;
const NOW = Date.parse(data.base.now);
const PASS = 'M1FERREIRA/ISABEL MRS EQK7P2M LHRJFKA7 0412 132J004A0041 100';
const CARD_PREFIXES: Record<string, string[]> = { voyager: ['9920', '4'], atlas: ['400000'] };

function scan(text: string, now = NOW) {
  const partners = data.base.partners.map((partner) => ({
    ...partner,
    cardPrefixes: CARD_PREFIXES[partner.id] ?? [],
  }));
  const findVoucher = (hash: string) => (hash === hashVoucherCode('9920SUMMER') ? voucher : null);
  return classifyScan(text, { lounge, partners, findVoucher }, now);
}

test.each([
  ['no decoration', PASS],
  ['an AIM prefix', `]L2${PASS}`],
  ['control characters around it', `\u0002${PASS}\r\n`],
  ['inverted case', `]l2${PASS.toLowerCase()}`],
])('reads a boarding pass with %s', (_, text) => {
  expect(scan(text)).toEqual({ kind: 'document', document: data.base.document });
});

test('chooses the leg that departs from the lounge airport', () => {
  const text = `M2FERREIRA/ISABEL MRS EQK7P2M LISLHRM4 0088 132Y021C0007 100${PASS.slice(23)}`;

  expect(scan(text)).toEqual({ kind: 'document', document: data.base.document });
});

test('chooses the first leg if none departs from the lounge airport', () => {
  const text =
    'M2FERREIRA/ISABEL MRS EQK7P2M LISMADM4 0088 132Y021C0007 100QK7P2M MADJFKA7 0412 132J004A0041 100';

  expect(scan(text)).toMatchObject({ document: { fromAirport: 'LIS', flightNo: 'M488' } });
});

test('resolves a 1 January flight on 31 December', () => {
  expect(scan(PASS.replace('132J', '001J'), Date.parse('2026-12-31T22:00:00Z'))).toMatchObject({
    document: { flightDate: '2027-01-01' },
  });
});

test.each([
  [365, '2027-01-01', '2026-12-31'],
  [366, '2029-01-01', '2028-12-31'],
  [366, '2026-12-31', '2024-12-31'],
  [60, '2028-02-28', '2028-02-29'],
  [150, '2027-05-12', '2027-05-30'],
])('resolves Julian day %d on %s to %s', (julianDay, today, expected) => {
  expect(resolveJulianDay(julianDay, today)).toBe(expected);
});

test.each([
  ['day', PASS.replace('132', '   '), { flightDate: '' }],
  ['booking reference', PASS.replace('QK7P2M', '      '), { docNumber: '' }],
])('returns a draft for a pass with a blank %s', (_, text, blankField) => {
  expect(scan(text)).toEqual({
    kind: 'incomplete',
    draft: { ...data.base.document, ...blankField },
  });
});

test.each([
  ['a voucher code before a card prefix', '9920-summer', 'voucher', 'harbour', '9920SUMMER'],
  ['a card by its prefix', '9920 0441 7', 'loyaltyCard', 'voyager', '992004417'],
  ['the last four digits of a payment card', '4000001234567899', 'membership', 'atlas', '7899'],
])('reads %s', (_, text, docType, partnerId, docNumber) => {
  expect(scan(text)).toEqual({ kind: 'incomplete', draft: { docType, partnerId, docNumber } });
});

test.each([
  ['track 1', '%B4000001234567899^HADDAD/OMAR^2912101000000?', 'paymentCard'],
  ['track 2', ';4000001234567899=2912101000000?', 'paymentCard'],
  ['track 2 without sentinels', '4000001234567899=2912101000000', 'paymentCard'],
  ['a web address', 'https://example.com/menu', 'unrecognised'],
  ['a lone Enter', '\r', 'empty'],
])('discards %s', (_, text, kind) => {
  expect(scan(text)).toEqual({ kind });
});

test('gives a card to the active one of two partners that share its prefix', () => {
  const partner = { ...data.base.partners[0]!, cardPrefixes: ['9920'] };
  const partners = [
    { ...partner, id: 'former', active: false },
    { ...partner, id: 'current', active: true },
  ];

  const result = classifyScan('992004417', { lounge, partners, findVoucher: () => null }, NOW);

  expect(result).toMatchObject({ draft: { partnerId: 'current' } });
});
