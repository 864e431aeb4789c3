// Punctuation, apostrophe-like letters and invisible characters. Symbols such as + stay.
const PUNCTUATION =
  /[!"#%&'()*,\-./:;?@[\\\]_`{}\u00a1\u00ab\u00ad\u00b7\u00bb\u00bf\u02b9-\u02bf\u200b-\u206f\ufeff]/g
const ACCENTS = /[\u0300-\u036f]/g
const SEPARATORS = /[\s,()\u00b4]+/
const MIN_SUBSTRING_LENGTH = 3

// Letters that Unicode does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
}

/** Returns `text` in lower case, without accents and punctuation, like the server's `fold_text`. */
export function foldText(text: string): string {
  return [...text.normalize('NFKD').toLowerCase()]
    .map((character) => LETTER_REPLACEMENTS[character] ?? character)
    .join('')
    .replace(ACCENTS, '')
    .replace(PUNCTUATION, '')
}

/** Whether each word of `searchText` occurs in `text`. One or two letters must start a word. */
export function matchesSearch(text: string, searchText: string): boolean {
  const words = foldText(text).split(/\s+/)
  const joinedWords = words.join('')
  return searchText
    .split(SEPARATORS)
    .map(foldText)
    .every((searchWord) =>
      searchWord.length >= MIN_SUBSTRING_LENGTH
        ? joinedWords.includes(searchWord)
        : [...words, joinedWords].some((word) => word.startsWith(searchWord)),
    )
}
