import { getErrorMessage, type ApiError } from '../api/errors'
import type { PaymentSummary, RegistrationResponse } from '../api/generated'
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
  completeCheckout: ({ payment, registration }) =>
    payment && payment.status !== 'succeeded'
      ? describePayment(payment)
      : describeRegistrations([registration]),
  createPayment: describePayment,
  createRegistrations: describeRegistrations,
  createRental: (registration) => describeRegistrations([registration]),
  scanTicket: ({ outcome, ticket }) => ({
    status: outcome === 'admitted' ? 'applied' : 'notApplied',
    message: joinDetails(ticket?.holderName, i18n.t(`results.${outcome}`, { ns: 'scanner' })),
  }),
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

function describeRegistrations(registrations: RegistrationResponse[]): OutcomeReport {
  const lines = registrations.map((registration) =>
    joinDetails(
      formatList(registration.participants.map(({ firstName }) => firstName)),
      getStatusTag(registration).label,
    ),
  )
  return { status: 'applied', message: lines.join('\n') }
}
