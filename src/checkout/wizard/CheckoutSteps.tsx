import { useState } from 'react'

import type { CheckoutState } from '../../api/generated'
import type { RejectedItem } from '../../navigation/params'
import { getActivity, listOrderItems, type Activity } from '../orderItems'
import type { Hold } from '../useCheckoutQuery'
import { FirstStep } from './FirstStep'
import { FormsStep } from './forms/FormsStep'
import { HealthStep } from './health/HealthStep'
import { CardPaymentStep } from './payment/CardPaymentStep'
import { DeskPaymentStep } from './payment/DeskPaymentStep'
import { PlanConfirmation } from './PlanConfirmation'
import { RejectedItemsSheet } from './RejectedItemsSheet'
import { ReviewStep } from './review/ReviewStep'
import { getResumeStep, resolveStep } from './steps'
import { useOfferAcceptance } from './useOfferAcceptance'
import { useOrderUpdate } from './useOrderUpdate'
import type { SavedWizard } from './Wizard'

type Props = {
  checkout: CheckoutState
  hold: Hold | null
  /** True when the member has just completed the first step. */
  isNew: boolean
  /** True when the member has just pressed Accept offer. */
  acceptsOffer: boolean
  initialRejectedItems: RejectedItem[]
}

export function CheckoutSteps({
  checkout,
  hold,
  isNew,
  acceptsOffer,
  initialRejectedItems,
}: Props) {
  const { steps, opensAt } = checkout
  const [requestedStep, setRequestedStep] = useState(isNew ? steps[1] : getResumeStep(checkout))
  const [rejectedItems, setRejectedItems] = useState(initialRejectedItems)
  // Set while the review has reopened the first step to add or change an activity.
  const [editedActivity, setEditedActivity] = useState<Activity>()
  const [prefersDeposit, setPrefersDeposit] = useState(true)
  const [isPlanComplete, setIsPlanComplete] = useState(false)

  const step = editedActivity ? 'participants' : resolveStep(requestedStep, checkout)
  const stepIndex = steps.indexOf(step)

  const itemsWrite = useOrderUpdate(checkout, (savedCheckout, nextRejectedItems) => {
    setRejectedItems(nextRejectedItems)
    if (step !== 'participants') return
    setEditedActivity(undefined)
    setRequestedStep(getResumeStep(savedCheckout))
    setIsPlanComplete(savedCheckout.step === 'planned')
  })
  useOfferAcceptance(checkout, itemsWrite, acceptsOffer)

  function openPreviousStep() {
    if (editedActivity) setEditedActivity(undefined)
    else setRequestedStep(steps[stepIndex - 1])
  }

  function openNextStep() {
    const nextStep = steps.at(stepIndex + 1)
    // `nextStep` is undefined only for a plan, which resumes at `participants` once it opens.
    setRequestedStep(nextStep ?? 'participants')
    setIsPlanComplete(nextStep === undefined)
  }

  const canStepBack = editedActivity || (stepIndex > 0 && checkout.step !== 'processing')
  const wizard: SavedWizard = {
    checkout,
    hold,
    steps,
    step,
    itemsWrite,
    openPreviousStep: canStepBack ? openPreviousStep : undefined,
    openNextStep,
  }

  function renderStep() {
    switch (step) {
      case 'participants':
        return (
          <FirstStep
            wizard={wizard}
            activity={editedActivity ?? getActivity(listOrderItems(checkout)[0].registration)}
          />
        )
      case 'forms':
        return <FormsStep wizard={wizard} />
      case 'health':
        return <HealthStep wizard={wizard} />
      case 'review':
        return (
          <ReviewStep
            wizard={wizard}
            prefersDeposit={prefersDeposit}
            onDepositChange={setPrefersDeposit}
            onEditActivity={setEditedActivity}
          />
        )
      case 'payment':
        return checkout.paymentMode === 'card' ? (
          <CardPaymentStep wizard={wizard} deposit={prefersDeposit ? checkout.deposit : null} />
        ) : (
          <DeskPaymentStep wizard={wizard} />
        )
    }
  }

  if (isPlanComplete && opensAt) return <PlanConfirmation checkout={checkout} opensAt={opensAt} />
  return (
    <>
      {renderStep()}
      {rejectedItems.length > 0 && (
        <RejectedItemsSheet
          wizard={wizard}
          items={rejectedItems}
          onClose={() => setRejectedItems([])}
        />
      )}
    </>
  )
}
