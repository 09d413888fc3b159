/** Joins the non-empty parts of a secondary line: "A7 412 · Business". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
