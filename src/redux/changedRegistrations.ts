import type { UnknownAction } from '@reduxjs/toolkit'

import { api, type RegistrationResponse } from '../api/generated'
import { getWriteResult } from '../writes/endpoints'

/** Returns the registrations that `action` reports as the result of one of the user's writes. */
export function listChangedRegistrations(action: UnknownAction): RegistrationResponse[] {
  // The checkout is polled while its payment is pending.
  if (api.endpoints.getCheckout.matchFulfilled(action)) {
    const { registration } = action.payload
    return registration.status === 'confirmed' ? [registration] : []
  }
  const registration =
    getWriteResult(action, 'completeCheckout')?.registration ??
    getWriteResult(action, 'createRental') ??
    getWriteResult(action, 'updateParticipants') ??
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
