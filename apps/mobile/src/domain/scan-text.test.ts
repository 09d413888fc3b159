import { splitScans } from './scan-text';

const PASS = 'M1FERREIRA/ISABEL MRS EQK7P2M LHRJFKA7 0412 132J004A0041 100';
const OTHER_PASS = 'M1WEBER/JONAS MR      EP4X8LD LHRJFKA7 0412 132Y023C0071 100';

test.each([
  ['three passes', [PASS, OTHER_PASS, PASS]],
  ['passes with an AIM prefix', [`]L2${PASS}`, `]Q1${OTHER_PASS}`]],
  ['passes in inverted case', [PASS.toLowerCase(), OTHER_PASS.toLowerCase()]],
  ['a voucher code and a pass', ['9920SUMMER', PASS]],
  ['codes with an AIM prefix', [']C09920SUMMER', ']Q1HALO-42', ']C0992004417']],
  ['a code between passes, all with an AIM prefix', [`]L2${PASS}`, ']C0HALO42', `]L2${PASS}`]],
])('separates %s', (_, texts) => {
  expect(splitScans(texts.join(''))).toEqual(texts);
});

test('keeps a pass whose conditional section resembles a header in one piece', () => {
  const firstLeg = `${PASS.slice(23, -2)}17${'M1'.padEnd(23, 'X')}`;
  const text = `M2${PASS.slice(2, 23)}${firstLeg}${OTHER_PASS.slice(23)}`;

  expect(splitScans(text)).toEqual([text]);
});

test('keeps a pass that ends like a prefixed code in one piece if the reader sends no prefix', () => {
  const text = `${PASS.slice(0, -2)}05]C0AB`;

  expect(splitScans(text)).toEqual([text]);
});
