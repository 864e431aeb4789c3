import { CommonActions, useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect } from 'react'

import { api, useListEligibilityQuery } from '../../api/generated'
import type { ScreenProps } from '../../navigation/params'
import { useAppDispatch } from '../../redux/hooks'
import { useOfflineEntry } from '../../redux/offline/useSyncedPart'
import { useCheckoutQuery } from '../useCheckoutQuery'
import { CheckoutConfirmation } from './CheckoutConfirmation'
import { CheckoutEnded } from './CheckoutEnded'
import { CheckoutSteps } from './CheckoutSteps'
import { useOfferingQuery } from './useOfferingQuery'
import { WizardFallback } from './WizardFallback'

/** Continues the order of a draft, a hold or a waitlist offer, up to its result. */
export function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const { registrationId, isNew = false, acceptsOffer, rejectedItems = [] } = route.params
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { query, hold } = useCheckoutQuery(registrationId)
  const checkout = query.currentData
  const firstItemId = checkout?.items[0].registrationId
  const isNamedItem = checkout?.items.some((item) => item.registrationId === registrationId)
  usePrefetchFirstStep(registrationId)

  // After payment, the state of a dropped or waitlisted registration would hide the confirmation.
  useEffect(() => {
    if (isNamedItem === false)
      navigation.dispatch(CommonActions.setParams({ registrationId: firstItemId }))
  }, [firstItemId, isNamedItem, navigation])

  // Refetches the other screens' data once, on unmount, because the wizard covers them until then.
  useEffect(
    () => () => {
      dispatch(api.util.invalidateTags(['billing', 'catalog', 'notifications', 'registrations']))
    },
    [dispatch],
  )

  if (!checkout) return <WizardFallback query={query} />
  if (checkout.step === 'ended') return <CheckoutEnded registration={checkout.registration} />
  if (checkout.step === 'confirmed' || checkout.step === 'waitlisted') {
    return <CheckoutConfirmation checkout={checkout} />
  }
  return (
    <CheckoutSteps
      checkout={checkout}
      hold={hold}
      isNew={isNew}
      // A link's parameter is a string, so a link cannot accept an offer.
      acceptsOffer={acceptsOffer === true}
      initialRejectedItems={rejectedItems}
    />
  )
}

/** Loads a stored draft's or offer's first step in parallel with its checkout. */
function usePrefetchFirstStep(registrationId: string): void {
  const { data: registrations } = useOfflineEntry('upcomingRegistrations')
  const stored = registrations?.find(({ id }) => id === registrationId)
  const hasPicker = stored?.canAcceptOffer || (stored?.status === 'draft' && !stored.group)
  const reference = hasPicker ? stored : undefined
  useOfferingQuery(reference)
  useListEligibilityQuery(reference ? { id: reference.refId, isAdditional: false } : skipToken)
}
