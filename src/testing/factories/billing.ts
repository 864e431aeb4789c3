import type {
  AutopayPlan,
  BalanceResponse,
  CardResponse,
  InvoiceResponse,
  InvoiceSummary,
  PaymentResponse,
} from '../../api/generated'
import { createBranch } from './users'

export function createCard(overrides: Partial<CardResponse> = {}): CardResponse {
  return {
    id: 'card-visa',
    brand: 'visa',
    last4: '4242',
    expMonth: 8,
    expYear: 2029,
    providerToken: 'token-visa',
    isExpired: false,
    isDefault: true,
    ...overrides,
  }
}

export function createInvoice(overrides: Partial<InvoiceResponse> = {}): InvoiceResponse {
  return {
    id: 'invoice-swim',
    householdId: 'household-whitfield',
    number: 'INV-2041',
    description: 'Swim Lessons 3',
    status: 'open',
    issuedAt: '2027-01-10',
    dueDate: '2027-01-20',
    isOverdue: false,
    currency: 'USD',
    totalCents: 4500,
    paidCents: 0,
    refundedCents: 0,
    balanceCents: 4500,
    hasPendingPayment: false,
    branch: createBranch(),
    lines: [{ id: 1, description: 'Swim Lessons 3: Ava', amountCents: 4500, date: '2027-01-13' }],
    payments: [],
    ...overrides,
  }
}

export function createBalance(openInvoices: InvoiceSummary[] = []): BalanceResponse {
  const balanceCents = openInvoices.reduce((sum, invoice) => sum + invoice.balanceCents, 0)
  return { balanceCents, openInvoices }
}

export function createPayment(overrides: Partial<PaymentResponse> = {}): PaymentResponse {
  return {
    id: 'payment-swim',
    status: 'succeeded',
    method: 'card',
    amountCents: 4500,
    currency: 'USD',
    at: '2027-01-12T15:00:00Z',
    cardBrand: 'visa',
    cardLast4: '4242',
    failureMessage: null,
    refunds: [],
    invoiceId: 'invoice-swim',
    allocations: [{ invoiceId: 'invoice-swim', description: 'Swim Lessons 3', amountCents: 4500 }],
    ...overrides,
  }
}

export function createAutopayPlan(overrides: Partial<AutopayPlan> = {}): AutopayPlan {
  return {
    consentId: 'consent-camp',
    scope: 'invoices',
    description: 'Summer Day Camp',
    card: createCard(),
    installments: [{ invoice: createInvoice(), status: 'scheduled', date: '2027-01-20' }],
    ...overrides,
  }
}
