import type { UnknownAction } from '@reduxjs/toolkit'

import { api, type RegistrationResponse } from '../api/generated'
import { getWriteResult } from '../writes/endpoints'
import { getWrittenCheckout } from './checkoutStates'

/** Returns the registrations that `action` reports as the result of one of the user's writes. */
export function listChangedRegistrations(action: UnknownAction): RegistrationResponse[] {
  // The checkout is polled while its payment is pending.
  if (api.endpoints.getCheckout.matchFulfilled(action)) {
    return action.payload.registrations.filter(({ status }) => status === 'confirmed')
  }
  const checkout = getWrittenCheckout(action)
  if (checkout) return checkout.registrations
  const transfer = getWriteResult(action, 'transferParticipant')
  if (transfer) return transfer.target ? [transfer.source, transfer.target] : [transfer.source]
  const registration =
    getWriteResult(action, 'returnTicket') ??
    getWriteResult(action, 'createRental') ??
    getWriteResult(action, 'cancelRegistration') ??
    getWriteResult(action, 'declinePromotion') ??
    getWriteResult(action, 'withdrawParticipant')
  if (registration) return [registration]
  return (
    getWriteResult(action, 'createRegistrations') ??
    getWriteResult(action, 'cancelRegistrations') ??
    []
  )
}
