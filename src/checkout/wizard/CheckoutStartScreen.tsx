import { StackActions, useNavigation } from '@react-navigation/native'

import { useCreateRegistrationsMutation, type ParticipantsUpdate } from '../../api/generated'
import { useIdempotencyKey } from '../../api/useIdempotencyKey'
import type { ScreenProps } from '../../navigation/params'
import { ParticipantsStep } from './participants/ParticipantsStep'
import { useOfferingQuery } from './useOfferingQuery'
import { WizardFallback } from './WizardFallback'

/** The first step, before a registration exists. Saving it continues in CheckoutScreen. */
export function CheckoutStartScreen({ route }: ScreenProps<'CheckoutStart'>) {
  const { kind, offeringId } = route.params
  const navigation = useNavigation()
  const withIdempotencyKey = useIdempotencyKey()
  const [createRegistrations] = useCreateRegistrationsMutation()
  const offeringQuery = useOfferingQuery({ kind, refId: offeringId })
  const offering = offeringQuery.currentData

  async function createRegistration(participantsUpdate: ParticipantsUpdate) {
    const registrationCreate = { ...participantsUpdate, refId: offeringId }
    const [{ id }] = await withIdempotencyKey((key) =>
      createRegistrations({ 'Idempotency-Key': key, registrationCreate }).unwrap(),
    )
    // The member can leave while the request is in flight.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Checkout', { registrationId: id, isNew: true }))
    }
  }

  if (!offering) return <WizardFallback query={offeringQuery} />
  const steps = offering.checkoutSteps
  return (
    <ParticipantsStep
      wizard={{ offering, steps, step: 'participants', checkout: null, hold: null }}
      onSave={createRegistration}
    />
  )
}
