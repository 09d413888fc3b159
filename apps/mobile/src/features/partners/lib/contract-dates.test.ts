import { buildStoredContract } from '../testing/fixtures';
import { getContractPhase, getExpiryWarning, getRenewalTerm } from './contract-dates';

const contract = buildStoredContract({ validFrom: '2027-01-01', validTo: '2027-05-31' });
const successor = buildStoredContract({ validFrom: '2027-06-01', validTo: '2028-05-31' });

test.each([
  ['2026-12-31', 'upcoming'],
  ['2027-01-01', 'active'],
  ['2027-05-31', 'active'],
  ['2027-06-01', 'expired'],
])('on %s an active contract is %s', (today, expected) => {
  expect(getContractPhase(contract, today)).toBe(expected);
});

test.each([
  ['2027-04-30', null],
  ['2027-05-01', 30],
  ['2027-05-31', 0],
  ['2027-06-01', null],
])('on %s the expiry warning is %s', (today, expected) => {
  expect(getExpiryWarning(contract, [contract], today)).toBe(expected);
});

test('a renewed contract has no expiry warning', () => {
  expect(getExpiryWarning(contract, [contract, successor], '2027-05-12')).toBeNull();
});

test('a draft renewal does not end the expiry warning', () => {
  const contracts = [contract, { ...successor, status: 'draft' as const }];

  expect(getExpiryWarning(contract, contracts, '2027-05-12')).toBe(19);
});

test.each([
  ['2027-05-12', { validFrom: '2027-06-01', validTo: '2028-05-31' }],
  ['2027-09-10', { validFrom: '2027-09-10', validTo: '2028-09-09' }],
])('a renewal made on %s runs for a year', (today, expected) => {
  expect(getRenewalTerm(contract, today)).toEqual(expected);
});
