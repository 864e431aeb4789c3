import { skipToken } from '@reduxjs/toolkit/query'

import { useListEligibilityQuery } from '../../api/generated'
import { useRegistrations } from '../../api/storedQueries'
import type { ScreenProps } from '../../navigation/params'
import { useCheckoutQuery } from '../useCheckoutQuery'
import { CheckoutConfirmation } from './CheckoutConfirmation'
import { CheckoutEnded } from './CheckoutEnded'
import { CheckoutSteps } from './CheckoutSteps'
import { useOfferingQuery } from './useOfferingQuery'
import { WizardFallback } from './WizardFallback'

/** Continues a draft, a hold or a waitlist offer of a program or an event, up to its result. */
export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { registrationId, isNew = false } = route.params
  const { query, hold } = useCheckoutQuery(registrationId)
  const checkout = query.currentData
  // `storedRegistration` identifies the offering, so its queries run in parallel with the
  // checkout's.
  const storedRegistration = useRegistrations('upcoming').data?.find(
    ({ id }) => id === registrationId,
  )
  const offeringQuery = useOfferingQuery(checkout?.registration ?? storedRegistration)
  const offering = offeringQuery.currentData
  const opensAtFirstStep =
    storedRegistration?.status === 'draft' || storedRegistration?.canAcceptOffer
  useListEligibilityQuery(opensAtFirstStep ? { id: storedRegistration.refId } : skipToken)

  if (!checkout) return <WizardFallback query={query} />
  if (checkout.step === 'ended') return <CheckoutEnded registration={checkout.registration} />
  if (checkout.step === 'confirmed' || checkout.step === 'waitlisted') {
    return <CheckoutConfirmation registration={checkout.registration} />
  }
  if (!offering) return <WizardFallback query={offeringQuery} />
  return (
    <CheckoutSteps
      offering={offering}
      checkout={checkout}
      hold={hold}
      isNew={isNew}
      onReload={query.refetch}
    />
  )
}
