import { parseAmount } from './amounts';

test.each([
  ['40', 'GBP', '40'],
  [' 40,5 ', 'GBP', '40.5'],
  ['40.', 'GBP', '40'],
  ['12.125', 'KWD', '12.125'],
])('reads "%s" in %s as %s', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ['', 'GBP'],
  ['-1', 'GBP'],
  ['1,000', 'GBP'],
  ['1.000,50', 'EUR'],
  ['5.5', 'JPY'],
  ['40', ''],
])('rejects "%s" in %s', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});
