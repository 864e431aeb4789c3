import { useTranslation } from 'react-i18next'

import { Button, ScreenFooter, WriteNotice, useOfflineReason } from '../../../components'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'
import { getOrderId, getOrderTitle } from '../../orderItems'
import type { SavedWizard } from '../Wizard'

type Props = { wizard: SavedWizard }

/** Completes a checkout that is free or is paid at the front desk. */
export function ConfirmWithoutCardFooter({ wizard: { checkout } }: Props) {
  const { t } = useTranslation(['wizard', 'requests'])
  const offlineReason = useOfflineReason()
  const { id, kind } = checkout.registration
  const write = useIdempotentWrite('completeCheckout', { scope: getOrderId(checkout) })

  function confirmRegistration() {
    write.send(
      { id, checkoutRequest: { expectedTotalCents: checkout.totalCents } },
      t('requests:subjects.registration', { title: getOrderTitle(checkout) }),
    )
  }

  return (
    <ScreenFooter>
      <WriteNotice write={write} />
      <Button
        label={t(kind === 'event' ? 'event.confirm' : 'program.confirm')}
        loading={write.isLocked}
        disabledReason={offlineReason}
        onPress={confirmRegistration}
      />
    </ScreenFooter>
  )
}
