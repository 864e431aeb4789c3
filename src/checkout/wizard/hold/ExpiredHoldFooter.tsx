import { useTranslation } from 'react-i18next'

import { isRefusal } from '../../../api/errors'
import { useUpdateParticipantsMutation, type RegistrationResponse } from '../../../api/generated'
import {
  Button,
  ErrorNotice,
  Notice,
  ScreenFooter,
  useAnnouncement,
  useOfflineReason,
} from '../../../components'
import { formatDeadline } from '../../../formatting'

type Props = { registration: RegistrationResponse }

/** Takes a new hold without leaving the step, or offers the waitlist when the spots are gone. */
export function ExpiredHoldFooter({ registration }: Props) {
  const { t } = useTranslation(['wizard', 'offerings'])
  const offlineReason = useOfflineReason()
  const [updateParticipants, { error, isLoading }] = useUpdateParticipantsMutation()
  const joinWaitlist = isRefusal(error, 'full')
  const { branch, waitlistOfferExpiresAt } = registration
  const deadline = waitlistOfferExpiresAt && formatDeadline(waitlistOfferExpiresAt, branch.timezone)
  useAnnouncement(t('hold.expiredTitle'))

  function renewHold() {
    const participants = registration.participants.map(({ id, quantity }) => ({
      personId: id,
      quantity,
    }))
    updateParticipants({ id: registration.id, participantsUpdate: { participants, joinWaitlist } })
  }

  return (
    <ScreenFooter>
      {error ? (
        <ErrorNotice error={error} />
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
        loading={isLoading}
        disabledReason={offlineReason}
        onPress={renewHold}
      />
    </ScreenFooter>
  )
}
