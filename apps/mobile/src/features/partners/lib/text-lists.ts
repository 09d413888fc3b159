/** Splits comma-separated text into trimmed items, without blanks or repeats. */
export function splitList(text: string): string[] {
  const items = text.split(/[,;]/).map((item) => item.trim());
  return [...new Set(items.filter(Boolean))];
}

export function joinList(items: readonly string[]): string {
  return items.join(', ');
}

/** Returns the distinct letters of text such as "J, c D". */
export function splitLetters(text: string): string[] {
  return [...new Set(text.toUpperCase().replace(/[\s,;]/g, ''))];
}
