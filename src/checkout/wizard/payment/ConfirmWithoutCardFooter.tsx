import { useTranslation } from 'react-i18next'

import { useCompleteCheckoutMutation } from '../../../api/generated'
import { useIdempotencyKey } from '../../../api/useIdempotencyKey'
import { Button, ErrorNotice, ScreenFooter, useOfflineReason } from '../../../components'
import type { SavedWizard } from '../Wizard'

type Props = { wizard: SavedWizard }

/** Completes a checkout that is free or is paid at the front desk. */
export function ConfirmWithoutCardFooter({ wizard: { checkout, offering } }: Props) {
  const { t } = useTranslation('wizard')
  const offlineReason = useOfflineReason()
  const withIdempotencyKey = useIdempotencyKey()
  const [completeCheckout, { error, isLoading }] = useCompleteCheckoutMutation()

  function confirmRegistration() {
    const request = {
      id: checkout.registration.id,
      checkoutRequest: { expectedTotalCents: checkout.totalCents },
    }
    withIdempotencyKey((key) => completeCheckout({ ...request, 'Idempotency-Key': key }).unwrap())
      // ErrorNotice shows the mutation's error.
      .catch(() => undefined)
  }

  return (
    <ScreenFooter>
      <ErrorNotice error={error} />
      <Button
        label={t(`${offering.kind}.confirm`)}
        loading={isLoading}
        disabledReason={offlineReason}
        onPress={confirmRegistration}
      />
    </ScreenFooter>
  )
}
