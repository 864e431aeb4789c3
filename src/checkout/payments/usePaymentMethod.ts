import { useState } from 'react'

import { useListCardsQuery } from '../../api/generated'
import { useCanPayByCard } from './useCanPayByCard'
import { useCardForm } from './useCardForm'

export const NEW_CARD_ID = 'new'

export type PaymentMethodState = ReturnType<typeof usePaymentMethod>

/** The state behind PaymentMethodPicker. Set `mustSaveCard` when the charge happens later. */
export function usePaymentMethod({ mustSaveCard = false } = {}) {
  const cardsQuery = useListCardsQuery(undefined, { skip: !useCanPayByCard() })
  const cardForm = useCardForm({ shouldSave: mustSaveCard })
  const [preferredCardId, selectCard] = useState<string>()

  const usableCardIds = (cardsQuery.currentData ?? [])
    .filter((card) => !card.isExpired)
    .map((card) => card.id)
  const selectedCardId =
    [...usableCardIds, NEW_CARD_ID].find((id) => id === preferredCardId) ??
    usableCardIds[0] ??
    NEW_CARD_ID

  /** Returns the id to charge, after tokenizing a new card, or null when a field shows an error. */
  async function resolveCardId(): Promise<string | null> {
    if (selectedCardId !== NEW_CARD_ID) return selectedCardId
    // Selecting NEW_CARD_ID keeps the card form open after the card is added to the saved cards.
    selectCard(NEW_CARD_ID)
    const card = await cardForm.submitCard()
    return card?.id ?? null
  }

  return {
    cardsQuery,
    cardForm,
    mustSaveCard,
    selectedCardId,
    selectCard,
    resolveCardId,
    /** False until the saved cards have loaded. */
    isReady: cardsQuery.currentData !== undefined,
    hasUnsavedInput: selectedCardId === NEW_CARD_ID && cardForm.isDirty,
  }
}
