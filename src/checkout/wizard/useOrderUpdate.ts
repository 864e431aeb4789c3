import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CheckoutState, RegistrationCreate } from '../../api/generated'
import type { RejectedItem } from '../../navigation/params'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { getOrderId, listRequestItems, listUnfinishedRegistrations } from '../orderItems'
import { listRejectedItems } from './rejectedItems'
import type { ItemsWrite } from './Wizard'

/** Saves the items of an existing order, or the participants of its only item. */
export function useOrderUpdate(
  checkout: CheckoutState,
  onSaved: (savedCheckout: CheckoutState, rejectedItems: RejectedItem[]) => void,
): ItemsWrite {
  const { t } = useTranslation('requests')
  const [sentItems, setSentItems] = useState<RegistrationCreate[]>([])
  const orderId = getOrderId(checkout)
  const orderWrite = useIdempotentWrite('updateOrder', {
    scope: orderId,
    onSuccess: (order) => onSaved(order, listRejectedItems(order, sentItems)),
  })
  const participantsWrite = useIdempotentWrite('updateParticipants', {
    scope: orderId,
    onSuccess: (result) => onSaved(result.checkout, []),
  })
  const write = orderWrite.isLocked || orderWrite.error ? orderWrite : participantsWrite

  function saveItems(items: RegistrationCreate[], title: string) {
    const subject = t('subjects.registration', { title })
    const registrations = listUnfinishedRegistrations(checkout)
    const [{ refId, participants, joinWaitlist }] = items
    const expectedItems = listRequestItems(checkout)
    write.clearError()
    setSentItems(items)
    if (items.length === 1 && registrations.length === 1 && registrations[0].refId === refId) {
      participantsWrite.send(
        {
          id: registrations[0].id,
          participantsEdit: { participants, joinWaitlist, expectedItems },
        },
        subject,
      )
    } else {
      orderWrite.send(
        { id: orderId, orderUpdate: { items, expectedItems, planIfNotOpen: true } },
        subject,
      )
    }
  }

  return { ...write, saveItems }
}
