import { useState } from 'react'

import type { CheckoutState } from '../../api/generated'
import type { Hold } from '../useCheckoutQuery'
import type { Offering } from '../../offerings/Offering'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { FormsStep } from './forms/FormsStep'
import { HealthStep } from './health/HealthStep'
import { ParticipantsStep } from './participants/ParticipantsStep'
import { CardPaymentStep } from './payment/CardPaymentStep'
import { DeskPaymentStep } from './payment/DeskPaymentStep'
import { ReviewStep } from './payment/ReviewStep'
import { getResumeStep, resolveStep } from './steps'
import type { SavedWizard } from './Wizard'

type Props = {
  offering: Offering
  checkout: CheckoutState
  hold: Hold | null
  /** True when the member has just completed the first step. */
  isNew: boolean
  onReload: () => Promise<unknown>
}

export function CheckoutSteps({ offering, checkout, hold, isNew, onReload }: Props) {
  const { id } = checkout.registration
  const { steps } = checkout
  const [requestedStep, setRequestedStep] = useState(isNew ? steps[1] : getResumeStep(checkout))

  const step = resolveStep(requestedStep, checkout)
  const stepIndex = steps.indexOf(step)
  const canStepBack = stepIndex > 0 && checkout.step !== 'processing'

  function openNextStep() {
    setRequestedStep(steps[stepIndex + 1] ?? step)
  }

  const participantsWrite = useIdempotentWrite('updateParticipants', {
    scope: id,
    isOpen: step === 'participants',
    async onSuccess() {
      await onReload()
      openNextStep()
    },
  })

  const wizard: SavedWizard = {
    offering,
    checkout,
    hold,
    steps,
    step,
    openPreviousStep: canStepBack ? () => setRequestedStep(steps[stepIndex - 1]) : undefined,
    openNextStep,
    reloadCheckout: onReload,
  }

  switch (step) {
    case 'participants':
      return (
        <ParticipantsStep
          wizard={wizard}
          write={participantsWrite}
          onSave={(participantsUpdate, subject) =>
            participantsWrite.send({ id, participantsUpdate }, subject)
          }
        />
      )
    case 'forms':
      return <FormsStep wizard={wizard} />
    case 'health':
      return <HealthStep wizard={wizard} />
    case 'review':
      return <ReviewStep wizard={wizard} />
    case 'payment':
      return checkout.paymentMode === 'card' ? (
        <CardPaymentStep wizard={wizard} />
      ) : (
        <DeskPaymentStep wizard={wizard} />
      )
  }
}
