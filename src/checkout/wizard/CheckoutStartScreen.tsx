import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RegistrationCreate } from '../../api/generated'
import type { ScreenProps } from '../../navigation/params'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { FirstStep } from './FirstStep'
import { listRejectedItems } from './rejectedItems'

/** The first step, before an order exists. Saving it continues in CheckoutScreen. */
export function CheckoutStartScreen({ route }: ScreenProps<'CheckoutStart'>) {
  const { kind, offeringId, groupId } = route.params
  const { t } = useTranslation('requests')
  const navigation = useNavigation()
  const [sentItems, setSentItems] = useState<RegistrationCreate[]>([])
  const write = useIdempotentWrite('createOrder', {
    scope: groupId ?? offeringId,
    onSuccess: (order) =>
      navigation.dispatch(
        StackActions.replace('Checkout', {
          registrationId: order.items[0].registrationId,
          isNew: true,
          rejectedItems: listRejectedItems(order, sentItems),
        }),
      ),
  })

  function saveItems(items: RegistrationCreate[], title: string) {
    setSentItems(items)
    write.send(
      { orderCreate: { items, planIfNotOpen: true } },
      t('subjects.registration', { title }),
    )
  }

  return (
    <FirstStep
      activity={{ kind, refId: offeringId, groupId }}
      wizard={{
        checkout: null,
        hold: null,
        steps: [],
        step: 'participants',
        itemsWrite: { ...write, saveItems },
      }}
    />
  )
}
