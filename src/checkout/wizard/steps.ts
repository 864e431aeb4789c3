import type { CheckoutState, Program, WizardStep } from '../../api/generated'

const PLAN_STEPS: WizardStep[] = ['participants', 'forms', 'health']
const ALL_STEPS: WizardStep[] = [...PLAN_STEPS, 'review', 'payment']

/** Returns the steps that an order of `offerings` can have, before the order exists. */
export function listExpectedSteps(
  offerings: Pick<Program, 'availability' | 'checkoutSteps'>[],
): WizardStep[] {
  const isPlan = offerings.every(({ availability }) => availability === 'registration_not_open')
  return (isPlan ? PLAN_STEPS : ALL_STEPS).filter((step) =>
    offerings.some(({ checkoutSteps }) => checkoutSteps.includes(step)),
  )
}

/** Returns the step at which an unfinished registration resumes. */
export function getResumeStep(checkout: CheckoutState): WizardStep {
  if (checkout.step === 'processing') return 'payment'
  return checkout.steps.find((step) => step === checkout.step) ?? 'participants'
}

/**
 * Returns `requestedStep` unless it was removed, follows an unfinished step or a charge is pending.
 */
export function resolveStep(requestedStep: WizardStep, checkout: CheckoutState): WizardStep {
  const { steps } = checkout
  const resumeStep = getResumeStep(checkout)
  if (checkout.step === 'processing' || !steps.includes(requestedStep)) return resumeStep
  // An expired hold also reports `participants`, but it is renewed without leaving the step.
  const isBlocking = resumeStep === 'forms' || resumeStep === 'health'
  const isAfterResumeStep = steps.indexOf(requestedStep) > steps.indexOf(resumeStep)
  return isBlocking && isAfterResumeStep ? resumeStep : requestedStep
}
