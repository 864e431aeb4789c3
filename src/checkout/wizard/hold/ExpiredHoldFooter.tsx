import { useTranslation } from 'react-i18next'

import { isResponseError } from '../../../api/errors'
import type { RegistrationResponse } from '../../../api/generated'
import {
  Button,
  Notice,
  ScreenFooter,
  WriteNotice,
  useAnnouncement,
  useOfflineReason,
} from '../../../components'
import { formatDeadline } from '../../../formatting'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'

type Props = { registration: RegistrationResponse }

/** Takes a new hold without leaving the step, or offers the waitlist when the spots are gone. */
export function ExpiredHoldFooter({ registration }: Props) {
  const { t } = useTranslation(['wizard', 'offerings', 'requests'])
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('updateParticipants', { scope: registration.id })
  const joinWaitlist = isResponseError(write.error, 'full')
  const { branch, waitlistOfferExpiresAt } = registration
  const deadline = waitlistOfferExpiresAt && formatDeadline(waitlistOfferExpiresAt, branch.timezone)
  useAnnouncement(t('hold.expiredTitle'))

  function renewHold() {
    const participants = registration.participants.map(({ id, quantity }) => ({
      personId: id,
      quantity,
    }))
    write.send(
      { id: registration.id, participantsUpdate: { participants, joinWaitlist } },
      t('requests:subjects.registration', { title: registration.title }),
    )
  }

  return (
    <ScreenFooter>
      {write.error || write.isChecking ? (
        <WriteNotice write={write} />
      ) : (
        <Notice
          tone="warning"
          icon="timer-off-outline"
          title={t('hold.expiredTitle')}
          message={deadline ? t('hold.offerRemains', { deadline }) : t('hold.expiredMessage')}
        />
      )}
      <Button
        label={joinWaitlist ? t('offerings:actions.joinWaitlist') : t('hold.renew')}
        loading={write.isLocked}
        disabledReason={offlineReason}
        onPress={renewHold}
      />
    </ScreenFooter>
  )
}
