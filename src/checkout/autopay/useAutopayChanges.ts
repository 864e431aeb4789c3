import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  useEndAutopayMutation,
  useSetDuesAutopayMutation,
  useSetPurchaseAutopayMutation,
  type AutopayPlan,
} from '../../api/generated'
import { useSnackbar } from '../../components'
import { usePaymentMethod } from '../payments'

/** The requests behind AutopaySheet. Each sets a state, so it is safe to repeat. */
export function useAutopayChanges({ scope, consentId, card }: AutopayPlan, onDone: () => void) {
  const { t } = useTranslation('autopay')
  const showSnackbar = useSnackbar()
  const paymentMethod = usePaymentMethod({ mustSaveCard: true, initialCardId: card?.id })
  const [setDuesAutopay] = useSetDuesAutopayMutation()
  const [setPurchaseAutopay] = useSetPurchaseAutopayMutation()
  const [endAutopay, { isLoading: isTurningOff }] = useEndAutopayMutation()
  const [isSaving, setIsSaving] = useState(false)
  const [error, setError] = useState<unknown>()

  function sendCardId(cardId: string) {
    const autopayCardUpdate = { cardId }
    return scope === 'invoices' && consentId
      ? setPurchaseAutopay({ consentId, autopayCardUpdate }).unwrap()
      : setDuesAutopay({ autopayCardUpdate }).unwrap()
  }

  async function saveCard() {
    setIsSaving(true)
    setError(undefined)
    try {
      const cardId = await paymentMethod.resolveCardId()
      if (!cardId) return
      await sendCardId(cardId)
      onDone()
      showSnackbar(t(card ? 'sheet.cardChanged' : 'sheet.turnedOn'))
    } catch (requestError) {
      setError(requestError)
    } finally {
      setIsSaving(false)
    }
  }

  async function turnOffAutopay() {
    if (!consentId) return
    setError(undefined)
    try {
      await endAutopay({ consentId }).unwrap()
      onDone()
      showSnackbar(t('sheet.turnedOff'))
    } catch (requestError) {
      setError(requestError)
    }
  }

  return { paymentMethod, saveCard, turnOffAutopay, isSaving, isTurningOff, error }
}
