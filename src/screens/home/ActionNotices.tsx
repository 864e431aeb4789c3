import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Notice, useNow } from '../../components'
import { formatDeadline, formatTime } from '../../formatting'

type Props = { registrations: RegistrationResponse[] }

/** An inactive membership, and each waitlist offer or hold that has not expired. */
export function ActionNotices({ registrations }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const { membershipStatus } = useMe()
  const now = useNow(10_000)

  function openRegistration({ id, canResume }: RegistrationResponse) {
    if (canResume) navigation.navigate('Checkout', { registrationId: id })
    else navigation.navigate('RegistrationDetail', { registrationId: id })
  }

  function renderExpiryNotice(registration: RegistrationResponse) {
    const { id, title, branch, holdExpiresAt, waitlistOfferExpiresAt } = registration
    const expiresAt = holdExpiresAt ?? waitlistOfferExpiresAt
    if (!expiresAt || Date.parse(expiresAt) <= now) return null
    const type = holdExpiresAt ? 'hold' : 'offer'
    const formatExpiry = holdExpiresAt ? formatTime : formatDeadline
    return (
      <Notice
        key={id}
        tone={holdExpiresAt ? 'warning' : 'success'}
        icon="timer-outline"
        title={t(`${type}.title`, { title })}
        message={t(`${type}.message`, { deadline: formatExpiry(expiresAt, branch.timezone) })}
        action={{
          label: t(`${type}.action`),
          onPress: () => openRegistration(registration),
        }}
      />
    )
  }

  return (
    <>
      {membershipStatus !== 'active' && (
        <Notice
          tone="warning"
          title={t(`membership.${membershipStatus}`)}
          message={t('membership.message')}
          action={{
            label: t('membership.action'),
            onPress: () => navigation.navigate('Membership'),
          }}
        />
      )}
      {registrations.map(renderExpiryNotice)}
    </>
  )
}
