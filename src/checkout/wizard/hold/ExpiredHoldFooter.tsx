import { useTranslation } from 'react-i18next'

import { isResponseError } from '../../../api/errors'
import type { CheckoutState } from '../../../api/generated'
import {
  Button,
  Notice,
  ScreenFooter,
  WriteNotice,
  useAnnouncement,
  useOfflineReason,
} from '../../../components'
import { formatDeadline } from '../../../formatting'
import { getOrderTitle, listRequestItems } from '../../orderItems'
import type { ItemsWrite } from '../Wizard'

type Props = { checkout: CheckoutState; write: ItemsWrite }

/** Takes a new hold without leaving the step, or offers the waitlist when the spots are gone. */
export function ExpiredHoldFooter({ checkout, write }: Props) {
  const { t } = useTranslation(['wizard', 'offerings'])
  const offlineReason = useOfflineReason()
  const joinWaitlist = isResponseError(write.error, 'full')
  const items = listRequestItems(checkout).map((item) => ({ ...item, joinWaitlist }))
  const { branch, plan, waitlistOfferExpiresAt } = checkout.registration
  const deadline = waitlistOfferExpiresAt && formatDeadline(waitlistOfferExpiresAt, branch.timezone)
  const { title, message, action } = plan
    ? { title: t('plan.openTitle'), message: t('plan.openMessage'), action: t('grid.hold') }
    : {
        title: t('hold.expiredTitle'),
        message: deadline ? t('hold.offerRemains', { deadline }) : t('hold.expiredMessage'),
        action: t('hold.renew'),
      }
  useAnnouncement(title)

  return (
    <ScreenFooter>
      {write.error || write.isChecking ? (
        <WriteNotice write={write} />
      ) : (
        <Notice tone="warning" icon="timer-off-outline" title={title} message={message} />
      )}
      <Button
        label={joinWaitlist ? t('offerings:actions.joinWaitlist') : action}
        loading={write.isLocked}
        disabledReason={items.length === 0 ? t('hold.closed') : offlineReason}
        onPress={() => write.saveItems(items, getOrderTitle(checkout))}
      />
    </ScreenFooter>
  )
}
