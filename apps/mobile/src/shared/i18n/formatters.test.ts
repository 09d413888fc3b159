import { createFormatters } from './formatters';
import { createI18n, type Language } from './translations';

function getFormatters(language: Language = 'en', timeZone = 'Europe/London') {
  return createFormatters(language, createI18n(language).getFixedT(language, 'common'), timeZone);
}

describe('formatMoney', () => {
  test.each([
    ['40', 'GBP', '£40.00'],
    ['1234567.5', 'GBP', '£1,234,567.50'],
    ['40.000', 'GBP', '£40.00'],
    ['-0.50', 'GBP', '-£0.50'],
    ['-0.00', 'GBP', '£0.00'],
    ['4500.000', 'JPY', 'JP¥4,500'],
    ['12.5', 'KWD', 'KWD\u00a012.500'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(getFormatters().formatMoney(amount, currency)).toBe(expected);
  });

  test('keeps digits that a float would lose', () => {
    expect(getFormatters().formatMoney('900719925474099.01', 'GBP')).toBe(
      '£900,719,925,474,099.01',
    );
  });

  test('uses Spanish separators and symbol position', () => {
    expect(getFormatters('es').formatMoney('12345.60', 'EUR')).toBe('12.345,60\u00a0€');
  });
});

describe('dates', () => {
  test('an instant is shown in the given time zone', () => {
    const { formatDateTime } = getFormatters('en', 'Asia/Kolkata');

    expect(formatDateTime('2027-05-31T18:35:00Z')).toBe('1 Jun 2027, 00:05');
  });

  test('a calendar day does not shift with the time zone', () => {
    expect(getFormatters('en', 'America/Denver').formatDay('2027-05-01')).toBe('1 May 2027');
  });

  test('a month is named in Spanish', () => {
    expect(getFormatters('es').formatMonth('2027-05')).toBe('mayo de 2027');
  });
});

test.each([
  [22, '22 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
])('a duration of %d minutes is "%s"', (minutes, expected) => {
  expect(getFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [5, '5 min ago'],
  [3000, '2 days ago'],
])('an age of %d minutes is "%s"', (minutes, expected) => {
  expect(getFormatters().formatAge(0, minutes * 60_000)).toBe(expected);
});

test.each([
  [['Gold'], 'Gold'],
  [['First', 'Business', 'Gold'], 'First, Business or Gold'],
])('the list %j is "%s"', (items, expected) => {
  expect(getFormatters().formatList(items, 'or')).toBe(expected);
});
