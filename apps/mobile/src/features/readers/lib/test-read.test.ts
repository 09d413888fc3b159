import { classifyScan } from '@/domain/scan';
import { buildLounge, buildPartner } from '@/store/testing';

import { describeTestRead } from './test-read';

const PASS = 'M1FERREIRA/ISABEL MRS EK7Q2ZP LHRJFKA7 0412 132J004A0025 100';

function describeText(text: string) {
  const partners = [buildPartner({ kind: 'card', cardPrefixes: ['4000'] })];
  const context = { lounge: buildLounge(), partners, findVoucher: () => null };
  return describeTestRead(text, classifyScan(text, context, Date.parse('2027-05-12T12:00:00Z')));
}

test.each([
  ['track 1', '%B4111111111111111^DOE/JANE^2905101?'],
  ['track 2', ';4111111111111111=2905101?'],
  ['a track after an unknown prefix', 'XY%B4111111111111111^DOE/JANE^2905101?'],
  ['the end of a track', '11^DOE/JANE^2905101?'],
  ['a spaced card number', '4111 1111 1111 1111'],
  ['the number of a partner’s payment card', '4000111111111111'],
  ['a track after a pass', `${PASS};4111111111111111=2905101?`],
])('keeps nothing of %s', (_description, text) => {
  const read = describeText(text);

  expect(read.text).toBeNull();
  expect(JSON.stringify(read)).not.toMatch(/11111|DOE|2905/);
});

test('keeps a pass that holds a ticket number', () => {
  expect(describeText(`${PASS}1252345678901`).text).toBe(`${PASS}1252345678901`);
});

test('makes control characters visible', () => {
  expect(describeText('\x02HELLO').text).toBe('·HELLO');
});
