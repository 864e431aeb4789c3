/** Spanish words that depend on the value after them. A text names one as in `{{time, withArticle}}`. */
export const spanishFormatters = {
  /** "la 1:30 PM" or "las 6:30 PM". */
  withArticle: (time: string) => `${time.startsWith('1:') ? 'la' : 'las'} ${time}`,
  /** "y Theo", but "e Isabel" before the sound of an i. */
  withConjunction: (item: string) => `${/^h?[ií](?![aeou])/i.test(item) ? 'e' : 'y'} ${item}`,
}
