/** Parses "20", "20.5" or "20,50" (a decimal keypad's separator varies). Null when malformed. */
export function parseAmountCents(text: string): number | null {
  const match = /^(\d*)(?:[.,](\d{0,2}))?$/.exec(text.trim())
  if (!match || !/\d/.test(text)) return null
  const [, units, fraction = ''] = match
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'))
}
