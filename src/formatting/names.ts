export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`.trim()
}

function splitName(name: string): { firstWord: string; lastWord: string } {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/)
  return { firstWord, lastWord: otherWords.pop() ?? '' }
}

function getInitial(word: string): string {
  const [firstCodePoint = ''] = word
  return firstCodePoint.toUpperCase()
}

/** "RO" for "Rosa Ortega", "D" for "Dana". */
export function getInitials(name: string): string {
  const { firstWord, lastWord } = splitName(name)
  return getInitial(firstWord) + getInitial(lastWord)
}

/** "Rosa O." for "Rosa Ortega". */
export function abbreviateName(name: string): string {
  const { firstWord, lastWord } = splitName(name)
  return lastWord ? `${firstWord} ${getInitial(lastWord)}.` : firstWord
}
