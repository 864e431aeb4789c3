import { useState } from 'react'

import { useListCardsQuery } from '../../api/generated'
import { useCanPayByCard } from './useCanPayByCard'
import { useCardForm } from './useCardForm'

export const NEW_CARD_ID = 'new'

export type PaymentMethodState = ReturnType<typeof usePaymentMethod>

type Options = {
  /** Saves a new card on entry, because the charge happens later. */
  mustSaveCard?: boolean
  /** The payment starts autopay, so the server saves a new card if the payment succeeds. */
  isForAutopay?: boolean
  /** Takes the place of the member's default card. */
  initialCardId?: string
}

/** The state behind PaymentMethodPicker. */
export function usePaymentMethod({
  mustSaveCard = false,
  isForAutopay,
  initialCardId,
}: Options = {}) {
  const cardsQuery = useListCardsQuery(undefined, { skip: !useCanPayByCard() })
  const cardForm = useCardForm({ shouldSaveOnEntry: mustSaveCard })
  const [preferredCardId, selectCard] = useState(initialCardId)

  const usableCards = (cardsQuery.currentData ?? []).filter((card) => !card.isExpired)
  const selectedCardId =
    [...usableCards.map((card) => card.id), NEW_CARD_ID].find((id) => id === preferredCardId) ??
    usableCards.find((card) => card.isDefault)?.id ??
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
    hasSaveOption: !mustSaveCard && !isForAutopay,
    selectedCardId,
    selectCard,
    resolveCardId,
    /** False until the saved cards have loaded. */
    isReady: cardsQuery.currentData !== undefined,
    hasUnsavedInput: selectedCardId === NEW_CARD_ID && cardForm.isDirty,
  }
}
