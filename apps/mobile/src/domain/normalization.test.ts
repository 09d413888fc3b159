import admissionData from '../../../../test-data/admission-cases.json';
import data from '../../../../test-data/normalization-cases.json';
import { normalizeDocument } from './documents';
import { formatCustomerName, isSameName } from './names';
import { hashVoucherCode, normalizeCode, normalizeFlightNumber } from './normalization';
import type { AccessDocument } from './types';

test.each(data.flightNumbers)('normalizes flight "$text" to $expected', ({ text, expected }) => {
  expect(normalizeFlightNumber(text)).toBe(expected);
});

test.each(data.codes)('normalizes a code to "$expected"', ({ text, expected }) => {
  expect(normalizeCode(text)).toBe(expected);
});

test.each(data.voucherHashes)('hashes voucher code "$text"', ({ text, expected }) => {
  expect(hashVoucherCode(text)).toBe(expected);
});

test.each(data.names)('compares "$first" with "$second"', ({ first, second, expected }) => {
  expect([isSameName(first, second), isSameName(second, first)]).toEqual([expected, expected]);
});

test.each(data.documents)('$title', (testCase) => {
  const { base } = admissionData;
  const document = { ...base.document, ...testCase.document } as AccessDocument;

  expect(normalizeDocument(document, base.partners, '2027-05-12')).toEqual({
    ...document,
    ...testCase.expected,
  });
});

test.each([
  ['FERREIRA/ISABEL MRS', 'Isabel Ferreira'],
  ['FERREIRA/ISABELMRS', 'Isabel Ferreira'],
  ['HADDAD/AMR', 'Amr Haddad'],
  ['PETROV/ALEXANDR', 'Alexandr Petrov'],
  ["O'BRIEN-LEE/ANNE MARIE", "Anne Marie O'Brien-Lee"],
  ['SUHARTO', 'Suharto'],
  ['Anouk van der Berg', 'Anouk van der Berg'],
])('displays "%s" as "%s"', (name, expected) => {
  expect(formatCustomerName(name)).toBe(expected);
});
