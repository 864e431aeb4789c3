import type { CheckoutState, WizardStep } from '../../api/generated'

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
  const isAhead = steps.indexOf(requestedStep) > steps.indexOf(resumeStep)
  return isBlocking && isAhead ? resumeStep : requestedStep
}
