const BARCODE_NAME_LENGTH = 20;

const TITLES = ['MR', 'MRS', 'MS', 'MISS', 'MSTR', 'MX', 'DR', 'PROF', 'SIR', 'CHD', 'INF'];
/** DR and SIR are absent because given names end in them (ALEXANDR, NASIR). */
const APPENDED_TITLE = /^(.{2,}?)(MRS|MR|MSTR|MISS|MS)$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s/,.'’-]+/;
/** Unicode defines no decomposition for these letters. */
const LATIN_EQUIVALENTS: Record<string, string> = {
  Ł: 'L',
  Ø: 'O',
  Đ: 'D',
  Ð: 'D',
  Æ: 'AE',
  Œ: 'OE',
  Þ: 'TH',
};

/** Compares names, ignoring case, accents, title, word order and barcode truncation. */
export function isSameName(first: string, second: string): boolean {
  const firstWords = getNameWords(first);
  const secondWords = getNameWords(second);
  return (
    [...firstWords].sort().join(' ') === [...secondWords].sort().join(' ') ||
    isConcatenation(firstWords.join(''), secondWords, isTruncated(first)) ||
    isConcatenation(secondWords.join(''), firstWords, isTruncated(second))
  );
}

/** Returns "Isabel Ferreira" for "FERREIRA/ISABEL MRS". A typed name is returned unchanged. */
export function formatCustomerName(name: string): string {
  const [surname = '', givenPart] = name.toUpperCase().split('/');
  if (givenPart === undefined) {
    return name === surname ? capitalizeWords(name) : name;
  }
  const words = givenPart.trim().split(/[\s.]+/);
  const givenNames = words.filter((word) => !TITLES.includes(word));
  const hasSeparateTitle = givenNames.length < words.length;
  const givenName = givenNames.join(' ');
  const untitledName = hasSeparateTitle ? givenName : givenName.replace(APPENDED_TITLE, '$1');
  return capitalizeWords(`${untitledName.trim()} ${surname.trim()}`.trim());
}

/** Returns `text` in upper case without accents, for comparison and filtering. */
export function foldText(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ŁØĐÐÆŒÞ]/g, (letter) => LATIN_EQUIVALENTS[letter] ?? letter);
}

function capitalizeWords(text: string): string {
  return text.toLowerCase().replace(/(^|[\s'’-])\S/g, (start) => start.toUpperCase());
}

function splitWords(name: string): string[] {
  return foldText(name).split(WORD_SEPARATORS).filter(Boolean);
}

function getNameWords(name: string): string[] {
  return splitWords(name).filter((word) => !TITLES.includes(word));
}

function isTruncated(name: string): boolean {
  const fillsBarcodeField = name.length === BARCODE_NAME_LENGTH && name.includes('/');
  return fillsBarcodeField && !splitWords(name).some((word) => TITLES.includes(word));
}

/**
 * Returns whether `letters` is `words` joined in any order, plus an optional title.
 * Airlines remove spaces from names and append the title: "GARCIALOPEZ/ANAMRS".
 */
function isConcatenation(letters: string, words: string[], allowsTruncation: boolean): boolean {
  const unusedWords = [...words].sort((first, second) => second.length - first.length);
  const nextWord = unusedWords.find((word) => letters.startsWith(word));
  if (nextWord) {
    unusedWords.splice(unusedWords.indexOf(nextWord), 1);
    return isConcatenation(letters.slice(nextWord.length), unusedWords, allowsTruncation);
  }
  if (allowsTruncation) {
    return (unusedWords.length > 0 ? unusedWords : TITLES).some((word) => word.startsWith(letters));
  }
  return unusedWords.length === 0 && (letters === '' || TITLES.includes(letters));
}
