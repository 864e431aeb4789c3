import { i18n } from '../i18n'

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format one amount per row.
const formatters = new Map<string, Intl.NumberFormat>()

/** "$45.00". `currency` is an ISO 4217 code. */
export function formatCurrency(amountCents: number, currency: string): string {
  const locale = `${i18n.language}-US`
  const cacheKey = `${locale} ${currency}`
  const formatter =
    formatters.get(cacheKey) ?? new Intl.NumberFormat(locale, { style: 'currency', currency })
  formatters.set(cacheKey, formatter)
  return formatter.format(amountCents / 100)
}

/** "$45.00", or "Free" for zero. */
export function formatPrice(amountCents: number, currency: string): string {
  return amountCents === 0 ? i18n.t('free') : formatCurrency(amountCents, currency)
}
