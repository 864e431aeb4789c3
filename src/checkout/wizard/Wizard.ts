import type { CheckoutState, RegistrationCreate, WizardStep } from '../../api/generated'
import type { WriteStatus } from '../../components'
import type { Hold } from '../useCheckoutQuery'

/** The write that saves the order's items. */
export type ItemsWrite = WriteStatus & {
  /** `title` names the order to the user if the response is lost. */
  saveItems: (items: RegistrationCreate[], title: string) => void
}

/** The state that every step receives. `checkout` is null until the first step is saved. */
export type Wizard = {
  checkout: CheckoutState | null
  hold: Hold | null
  steps: WizardStep[]
  step: WizardStep
  itemsWrite: ItemsWrite
  /** Undefined when there is no step to return to. */
  openPreviousStep?: () => void
}

/** The wizard of an order that exists on the server. */
export type SavedWizard = Wizard & { checkout: CheckoutState; openNextStep: () => void }
