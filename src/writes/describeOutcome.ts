import { getErrorMessage, type ApiError } from '../api/errors'
import type { OrderResult, PaymentSummary, RegistrationResponse } from '../api/generated'
import { getScanResult } from '../api/scanResults'
import { getStatusTag } from '../components'
import { formatList, joinDetails } from '../formatting'
import { i18n } from '../i18n'
import type { WriteName, WriteResult } from './endpoints'
import type { Outcome } from './writeProgress'

export type OutcomeReport = {
  status: 'applied' | 'notApplied' | 'unconfirmed'
  message?: string
}

type Describers = { [Name in WriteName]?: (result: WriteResult<Name>) => OutcomeReport }

/** For the endpoints whose successful response can mean different things. */
const RESULT_DESCRIBERS: Describers = {
  completeCheckout: ({ payment, checkout }) =>
    payment && payment.status !== 'succeeded'
      ? describePayment(payment)
      : describeRegistrations(checkout.registrations),
  createOrder: describeOrder,
  createPayment: describePayment,
  createRegistrations: describeRegistrations,
  createRental: (registration) => describeRegistrations([registration]),
  scanMemberCard: describeScanOutcome,
  scanTicket: describeScanOutcome,
  transferParticipant: ({ payment, target }) =>
    payment && payment.status !== 'succeeded'
      ? describePayment(payment)
      : { status: 'applied', message: target?.title },
  updateOrder: describeOrder,
  updateParticipants: (registration) => describeRegistrations([registration]),
}

export function describeOutcome<Name extends WriteName>(
  endpointName: Name,
  outcome: Outcome,
): OutcomeReport {
  if (outcome.status === 'failed') return describeError(outcome.error)
  const describeResult = RESULT_DESCRIBERS[endpointName]
  return describeResult?.(outcome.result as WriteResult<Name>) ?? { status: 'applied' }
}

function describeError(error: ApiError): OutcomeReport {
  if (error.kind === 'resultUnavailable') return { status: 'applied' }
  if (error.kind === 'notApplied') return { status: 'notApplied' }
  const status = error.kind === 'outcomeExpired' ? 'unconfirmed' : 'notApplied'
  return { status, message: getErrorMessage(error) }
}

function describePayment({ status, failureMessage }: PaymentSummary): OutcomeReport {
  if (status === 'failed' || status === 'reversed')
    return { status: 'notApplied', message: failureMessage ?? undefined }
  return {
    status: status === 'pending' ? 'unconfirmed' : 'applied',
    message: i18n.t(`outcome.${status}.message`, { ns: 'payment' }),
  }
}

function describeOrder({ registrations, unavailable }: OrderResult): OutcomeReport {
  const lines = [
    describeRegistrations(registrations).message,
    ...unavailable.map(({ title, message }) => joinDetails(title, message)),
  ]
  return { status: 'applied', message: lines.join('\n') }
}

function describeRegistrations(registrations: RegistrationResponse[]): OutcomeReport {
  const hasSeveralTitles = registrations.some(({ refId }) => refId !== registrations[0].refId)
  const lines = registrations.map((registration) =>
    joinDetails(
      hasSeveralTitles && registration.title,
      formatList(registration.participants.map(({ firstName }) => firstName)),
      getStatusTag(registration).label,
    ),
  )
  return { status: 'applied', message: lines.join('\n') }
}

function describeScanOutcome(response: WriteResult<'scanTicket'>): OutcomeReport {
  const { outcome, ticket, checkIn } = response
  const title = i18n.t(`results.${getScanResult(response)}`, { ns: 'scanner' })
  return {
    status: outcome === 'admitted' || checkIn?.visitedAt ? 'applied' : 'notApplied',
    message: joinDetails((ticket ?? checkIn)?.holderName, title),
  }
}
