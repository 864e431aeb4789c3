import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AutopayPlan } from '../../api/generated'
import { useSnackbar } from '../../components'
import { combineWrites } from '../../writes/combineWrites'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { usePaymentMethod } from '../payments'

/** The requests behind AutopaySheet. */
export function useAutopayChanges(plan: AutopayPlan, onDone: () => void) {
  const { scope, consentId, card, description: title } = plan
  const { t } = useTranslation(['autopay', 'requests'])
  const showSnackbar = useSnackbar()
  const paymentMethod = usePaymentMethod({ mustSaveCard: true, initialCardId: card?.id })
  // A refetch during a look-up can already show the new card.
  const [wasTurnedOn] = useState(card !== null)
  const [isResolvingCard, setIsResolvingCard] = useState(false)
  const [cardError, setCardError] = useState<unknown>()

  function reportSuccess(message: string) {
    onDone()
    showSnackbar(message)
  }

  // The consent of the dues has no id before it is given.
  const writeScope = scope === 'invoices' && consentId ? consentId : scope
  const cardOptions = {
    scope: writeScope,
    onSuccess: () => reportSuccess(t(wasTurnedOn ? 'sheet.cardChanged' : 'sheet.turnedOn')),
  }
  const duesWrite = useIdempotentWrite('setDuesAutopay', cardOptions)
  const purchaseWrite = useIdempotentWrite('setPurchaseAutopay', cardOptions)
  const endWrite = useIdempotentWrite('endAutopay', {
    scope: writeScope,
    onSuccess: () => reportSuccess(t('sheet.turnedOff')),
  })
  const write = combineWrites(paymentMethod.cardForm.saveWrite, duesWrite, purchaseWrite, endWrite)

  function clearError() {
    setCardError(undefined)
    write.clearError()
  }

  function sendCardId(cardId: string) {
    const autopayCardUpdate = { cardId }
    const subject = t('requests:subjects.autopayCard', { title })
    return scope === 'invoices' && consentId
      ? purchaseWrite.send({ consentId, autopayCardUpdate }, subject)
      : duesWrite.send({ autopayCardUpdate }, subject)
  }

  async function saveCard() {
    clearError()
    setIsResolvingCard(true)
    const cardId = await paymentMethod.resolveCardId().catch(setCardError)
    if (cardId) sendCardId(cardId)
    setIsResolvingCard(false)
  }

  function turnOffAutopay() {
    clearError()
    if (consentId) endWrite.send({ consentId }, t('requests:subjects.autopayEnd', { title }))
  }

  return {
    paymentMethod,
    saveCard,
    turnOffAutopay,
    isTurningOff: endWrite.isLocked,
    /** Covers saving a new card as well as the consent. */
    write: {
      ...write,
      isLocked: isResolvingCard || write.isLocked,
      error: cardError ?? write.error,
    },
  }
}
