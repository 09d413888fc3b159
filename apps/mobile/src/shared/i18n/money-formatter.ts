import { getCurrencyPrecision } from '@/shared/lib/amounts';

type CurrencyFormat = { precision: number; positivePattern: string; negativePattern: string };

/** The patterns are the formatted amounts 1 and -1; the digit marks the amount's position. */
function createCurrencyFormat(locale: string, currency: string): CurrencyFormat {
  const wholeUnits = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return {
    precision: getCurrencyPrecision(currency),
    positivePattern: wholeUnits.format(1),
    negativePattern: wholeUnits.format(-1),
  };
}

/**
 * Returns a function that formats a decimal string. Hermes converts the argument of
 * `Intl.NumberFormat` to a float, so only the integer part is passed to it. Nothing is rounded.
 */
export function createMoneyFormatter(locale: string) {
  const numberFormat = new Intl.NumberFormat(locale);
  const decimalSeparator = numberFormat.format(0.5).charAt(1);
  const currencyFormats: Record<string, CurrencyFormat> = {};

  return (amount: string, currency: string): string => {
    const format = (currencyFormats[currency] ??= createCurrencyFormat(locale, currency));
    const [integerDigits, fractionDigits = ''] = amount.replace('-', '').split('.');
    const integer = numberFormat.format(Number(integerDigits));
    const fraction = fractionDigits.replace(/0+$/, '').padEnd(format.precision, '0');
    const isNegative = amount.startsWith('-') && /[1-9]/.test(amount);
    const pattern = isNegative ? format.negativePattern : format.positivePattern;
    return pattern.replace('1', fraction ? `${integer}${decimalSeparator}${fraction}` : integer);
  };
}
