import type { CheckoutState, WizardStep } from '../../api/generated'
import type { Offering } from '../../offerings/Offering'
import type { Hold } from '../useCheckoutQuery'

/** The state that every step receives. `checkout` is null until the first step is saved. */
export type Wizard = {
  offering: Offering
  checkout: CheckoutState | null
  hold: Hold | null
  steps: WizardStep[]
  step: WizardStep
  /** Undefined when there is no step to return to. */
  openPreviousStep?: () => void
}

/** The wizard of a registration that exists on the server. */
export type SavedWizard = Wizard & {
  checkout: CheckoutState
  openNextStep: () => void
  /** Await it after a write, so that the next screen shows the write's result. */
  reloadCheckout: () => Promise<unknown>
}
