import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CheckoutState, ExtraSelection } from '../../../api/generated'
import type { RemoteChange } from '../../../components/forms/useEditForm'
import { formatList, joinDetails } from '../../../formatting'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'
import { getOrderId, getOrderTitle, listOrderItems } from '../../orderItems'
import { getItemName } from './orderText'

type ExtraOption = ReturnType<typeof listOptions>[number]

/** The state behind ExtrasSheet. An option that the member has not touched follows `checkout`. */
export function useExtrasForm(checkout: CheckoutState, onSaved: () => void) {
  const { t } = useTranslation('requests')
  const [initialCheckout] = useState(checkout)
  // Whether the option is selected, by the key of each option that the member has touched.
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({})
  const orderId = getOrderId(checkout)
  const write = useIdempotentWrite('updateExtras', { scope: orderId, onSuccess: onSaved })
  const options = listOptions(checkout)
  const isSelected = ({ key, isSaved }: ExtraOption) => choices[key] ?? isSaved
  const changedOptions = options.filter((option) => isSelected(option) !== option.isSaved)

  function setSelected(keys: string[], value: boolean) {
    setChoices({ ...choices, ...Object.fromEntries(keys.map((key) => [key, value])) })
  }

  function listChangedSelections(): ExtraSelection[] {
    return checkout.items.flatMap(({ registrationId, participants }) =>
      participants.flatMap(({ personId, extraIds: expectedExtraIds }) => {
        const ownOptions = options.filter(
          (option) => option.registration.id === registrationId && option.personId === personId,
        )
        if (!ownOptions.some((option) => changedOptions.includes(option))) return []
        const extraIds = ownOptions.filter(isSelected).map(({ extra }) => extra.id)
        return [{ registrationId, personId, extraIds, expectedExtraIds }]
      }),
    )
  }

  function saveExtras() {
    if (changedOptions.length === 0) {
      onSaved()
      return
    }
    write.send(
      { id: orderId, extrasUpdate: { selections: listChangedSelections() } },
      t('subjects.extras', { title: getOrderTitle(checkout) }),
    )
  }

  const showsRemoteChanges = changedOptions.length > 0 && !write.isLocked
  const remoteChanges = showsRemoteChanges ? listRemoteChanges(initialCheckout, checkout) : []
  return { options, isSelected, setSelected, remoteChanges, saveExtras, write }
}

/** Returns each extra that each person can take in each item. */
function listOptions(checkout: CheckoutState) {
  return listOrderItems(checkout).flatMap(({ registration, participants, extras }) =>
    participants.flatMap(({ personId, extraIds }) =>
      extras.map((extra) => ({
        key: `${registration.id}/${personId}/${extra.id}`,
        registration,
        personId,
        extra,
        isSaved: extraIds.includes(extra.id),
      })),
    ),
  )
}

function listRemoteChanges(previous: CheckoutState, current: CheckoutState): RemoteChange[] {
  return current.participants
    .map(({ id, firstName }) => ({
      label: firstName,
      previousText: describeSavedExtras(previous, id),
      text: describeSavedExtras(current, id),
      isOverwritten: false,
    }))
    .filter(({ previousText, text }) => text !== previousText)
}

function describeSavedExtras(checkout: CheckoutState, personId: string): string {
  return formatList(
    listOptions(checkout)
      .filter((option) => option.isSaved && option.personId === personId)
      .map(({ extra, registration }) =>
        joinDetails(extra.name, checkout.items.length > 1 && getItemName(registration)),
      ),
  )
}
