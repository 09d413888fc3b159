import { foldText } from '@/domain/names';

/** Whether `text` contains every word of `searchText`, ignoring case, accents and order. */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
