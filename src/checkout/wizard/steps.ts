import type { CheckoutState, CheckoutStep, OfferingKind } from '../../api/generated'
import type { Offering } from '../../offerings/Offering'

const STEP_ORDER = ['participants', 'forms', 'health', 'review', 'payment'] as const

export type Step = (typeof STEP_ORDER)[number]

type Requirements = { kind: OfferingKind; hasForms: boolean; isFree: boolean }

/** A free event has only the first step. */
function listSteps({ kind, hasForms, isFree }: Requirements): Step[] {
  const isNeeded: Record<Step, boolean> = {
    participants: true,
    forms: hasForms,
    health: kind === 'program',
    review: kind === 'program' || !isFree,
    payment: !isFree,
  }
  return STEP_ORDER.filter((step) => isNeeded[step])
}

export function listOfferingSteps({ kind, formIds, priceCents }: Offering): Step[] {
  return listSteps({ kind, hasForms: formIds.length > 0, isFree: priceCents === 0 })
}

export function listCheckoutSteps(checkout: CheckoutState): Step[] {
  return listSteps({
    kind: checkout.registration.kind,
    hasForms: checkout.participants.some(({ forms }) => forms.length > 0),
    isFree: checkout.paymentMode === 'free',
  })
}

/** Returns the step at which an unfinished registration resumes. */
export function getResumeStep(serverStep: CheckoutStep): Step {
  if (serverStep === 'processing') return 'payment'
  return STEP_ORDER.find((step) => step === serverStep) ?? 'participants'
}

/** Returns `requestedStep` unless it is gone, an earlier one is unfinished or a charge runs. */
export function resolveStep(requestedStep: Step, checkout: CheckoutState): Step {
  const steps = listCheckoutSteps(checkout)
  const resumeStep = getResumeStep(checkout.step)
  if (checkout.step === 'processing' || !steps.includes(requestedStep)) return resumeStep
  // An expired hold also reports `participants`, but it is renewed without leaving the step.
  const isBlocking = resumeStep === 'forms' || resumeStep === 'health'
  const isAhead = steps.indexOf(requestedStep) > steps.indexOf(resumeStep)
  return isBlocking && isAhead ? resumeStep : requestedStep
}
