import { StackActions, useNavigation } from '@react-navigation/native'

import type { ScreenProps } from '../../navigation/params'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { ParticipantsStep } from './participants/ParticipantsStep'
import { useOfferingQuery } from './useOfferingQuery'
import { WizardFallback } from './WizardFallback'

/** The first step, before a registration exists. Saving it continues in CheckoutScreen. */
export function CheckoutStartScreen({ route }: ScreenProps<'CheckoutStart'>) {
  const { kind, offeringId } = route.params
  const navigation = useNavigation()
  const offeringQuery = useOfferingQuery({ kind, refId: offeringId })
  const offering = offeringQuery.currentData
  const write = useIdempotentWrite('createRegistrations', {
    scope: offeringId,
    isOpen: offering !== undefined,
    onSuccess: ([{ id }]) =>
      navigation.dispatch(StackActions.replace('Checkout', { registrationId: id, isNew: true })),
  })

  if (!offering) return <WizardFallback query={offeringQuery} />
  const steps = offering.checkoutSteps
  return (
    <ParticipantsStep
      wizard={{ offering, steps, step: 'participants', checkout: null, hold: null }}
      write={write}
      onSave={(update, subject) =>
        write.send({ registrationCreate: { ...update, refId: offeringId } }, subject)
      }
    />
  )
}
