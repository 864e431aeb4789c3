import type { InvoiceSummary, PaymentSummary, RefundResponse } from '../../api/generated'
import type { TagProps } from '../../components'
import { i18n } from '../../i18n'

const TONES = {
  open: 'warning',
  overdue: 'error',
  processing: 'warning',
  paid: 'success',
  invoicePaid: 'success',
  failed: 'error',
  reversed: 'error',
  refunded: 'neutral',
  invoiceRefunded: 'neutral',
  refundDue: 'warning',
  void: 'neutral',
} as const

const PAYMENT_LABELS = {
  pending: 'processing',
  succeeded: 'paid',
  failed: 'failed',
  reversed: 'reversed',
  refunded: 'refunded',
} as const

function createTag(label: keyof typeof TONES): TagProps {
  return { label: i18n.t(`status.${label}`, { ns: 'financials' }), tone: TONES[label] }
}

export function isFullyRefunded(invoice: InvoiceSummary): boolean {
  return invoice.status !== 'open' && invoice.refundedCents > 0 && invoice.paidCents === 0
}

export function getInvoiceTag(invoice: InvoiceSummary): TagProps {
  if (invoice.hasPendingPayment) return createTag('processing')
  if (isFullyRefunded(invoice)) return createTag('invoiceRefunded')
  if (invoice.status === 'open') return createTag(invoice.isOverdue ? 'overdue' : 'open')
  return createTag(invoice.status === 'paid' ? 'invoicePaid' : 'void')
}

export function getPaymentTag(payment: PaymentSummary): TagProps {
  return createTag(PAYMENT_LABELS[payment.status])
}

/** Returns undefined for a completed refund. */
export function getRefundTag(refund: RefundResponse): TagProps | undefined {
  if (refund.status === 'pending') return createTag('processing')
  if (refund.status === 'due') return createTag('refundDue')
}
