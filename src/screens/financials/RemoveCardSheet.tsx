import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetAutopayQuery, type CardResponse } from '../../api/generated'
import { ignoreNotFound } from '../../api/ignoreNotFound'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { describeCard } from '../../checkout/payments'
import { formatList } from '../../formatting'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import { listAutopayPlans } from './listAutopayPlans'

type Props = { card: CardResponse; onClose: () => void }

export function RemoveCardSheet({ card, onClose }: Props) {
  const { t } = useTranslation(['financials', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [deleteCard, write] = useAwaitedWrite('deleteCard', card.id)
  const name = describeCard(card.brand, card.last4)
  const [error, setError] = useState<unknown>()
  const planNames = listAutopayPlans(useGetAutopayQuery().currentData)
    .filter((plan) => plan.card?.id === card.id)
    .map((plan) => plan.description)

  async function removeCard() {
    setError(undefined)
    try {
      await deleteCard({ cardId: card.id }, t('requests:subjects.removedRecord', { name })).catch(
        ignoreNotFound,
      )
      onClose()
      showSnackbar(t('cards.removed'))
    } catch (removalError) {
      setError(removalError)
    }
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('cards.removeTitle')}
      subtitle={name}
      warning={
        planNames.length > 0
          ? t('cards.removeAutopayWarning', { plans: formatList(planNames) })
          : undefined
      }
      message={t('cards.removeMessage')}
      confirmLabel={t('cards.remove')}
      cancelLabel={t('cards.keep')}
      write={{ ...write, error }}
      disabledReason={offlineReason}
      onConfirm={removeCard}
      onClose={onClose}
    />
  )
}
