import type { PaymentSummary, StatementSummary } from '../../api/generated'
import { formatDate, formatList, getCalendarDate } from '../../formatting'
import { i18n } from '../../i18n'

export type PdfDocument = {
  title: string
  subtitle: string
  fileName: string
  /** The API path of the PDF. */
  path: string
  /** The arguments of `mailReceipt` or `mailStatement`. */
  mailArgs: { paymentId: string } | { year: number }
}

export function hasReceipt({ status }: PaymentSummary): boolean {
  return status === 'succeeded' || status === 'refunded'
}

export function describeReceipt({ id, at }: PaymentSummary, timeZone: string): PdfDocument {
  return {
    title: i18n.t('receipt', { ns: 'documents' }),
    subtitle: formatDate(at, timeZone, 'medium'),
    fileName: `receipt-${getCalendarDate(at, timeZone)}.pdf`,
    path: `/payments/${id}/receipt`,
    mailArgs: { paymentId: id },
  }
}

export function describeStatement({ year, childNames }: StatementSummary): PdfDocument {
  return {
    title: i18n.t('statement', { ns: 'documents', year }),
    subtitle: formatList(childNames),
    fileName: `childcare-statement-${year}.pdf`,
    path: `/statements/${year}`,
    mailArgs: { year },
  }
}
