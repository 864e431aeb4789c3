import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useApiClient } from '../../api/ApiClientContext'
import { applyFieldErrors } from '../../api/errors'
import type { CardCreate, CardResponse } from '../../api/generated'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import { extractDigits, parseExpiry } from './cardInput'

export type CardFormValues = {
  number: string
  expiry: string
  securityCode: string
  postalCode: string
  shouldSave: boolean
}

/**
 * The state behind CardFields. `shouldSaveOnEntry` saves the card on entry. Otherwise the
 * `shouldSave` field has the card's first successful payment save it.
 */
export function useCardForm({ shouldSaveOnEntry }: { shouldSaveOnEntry: boolean }) {
  const { t } = useTranslation('requests')
  const apiClient = useApiClient()
  const [saveCard, saveWrite] = useAwaitedWrite('saveCard')
  const form = useForm<CardFormValues>({
    defaultValues: { number: '', expiry: '', securityCode: '', postalCode: '', shouldSave: false },
  })

  // An RTK Query mutation would put the card number in an action, so this calls the client itself.
  async function sendCard(values: CardFormValues): Promise<CardResponse> {
    const data: CardCreate = {
      ...parseExpiry(values.expiry),
      number: extractDigits(values.number),
      securityCode: values.securityCode,
      postalCode: values.postalCode.trim() || null,
      shouldSave: false,
      shouldSaveAfterPayment: values.shouldSave,
    }
    const card = await apiClient.sendRequest<CardResponse>({ method: 'POST', url: '/cards', data })
    // Saving is a separate request, so that its idempotency key covers no card data.
    return shouldSaveOnEntry ? saveCard({ cardId: card.id }, t('subjects.savedCard')) : card
  }

  /** Tokenizes the card. Resolves to null when a field shows an error, and rejects on any other. */
  async function submitCard(): Promise<CardResponse | null> {
    let card: CardResponse | null = null
    try {
      await form.handleSubmit(async (values) => {
        card = await sendCard(values)
      })()
    } catch (error) {
      if (!applyFieldErrors(error, form)) throw error
    }
    return card
  }

  return { control: form.control, isDirty: form.formState.isDirty, submitCard, saveWrite }
}
