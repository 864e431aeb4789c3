import { i18n } from '../i18n'

/** "Dana, Ava and Theo". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('')
  }
  return i18n.t('list.conjunction', {
    items: items.slice(0, -1).join(', '),
    lastItem: items[items.length - 1],
  })
}

/** "Rosa O. · Lap Pool". Empty parts are skipped. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
