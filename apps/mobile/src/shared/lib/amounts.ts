const AMOUNT_PATTERN = /^(\d{1,8})(?:[.,](\d*))?$/;

/** The number of decimals of `currency`: GBP 2, JPY 0, KWD 3. */
export function getCurrencyPrecision(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

/**
 * Converts typed text with a decimal point or comma to a decimal string. Returns null for more
 * decimals than `currency` has, which also rejects thousands separators, as in "1,000".
 */
export function parseAmount(text: string, currency: string): string | null {
  const [, integerDigits, fractionDigits = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (!integerDigits || !currency) return null;
  if (fractionDigits.length > getCurrencyPrecision(currency)) return null;
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}
