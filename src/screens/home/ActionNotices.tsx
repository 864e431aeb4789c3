import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { getActivityTitle, listOnePerOrder } from '../../checkout/orderItems'
import { Notice, useNow } from '../../components'
import { formatDeadline, formatTime } from '../../formatting'
import { SafetyNotices } from './SafetyNotices'

type Props = { registrations: RegistrationResponse[] }

/** An inactive membership, and each order with an open offer, a running hold or an opened plan. */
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
    const { id, branch, holdExpiresAt, waitlistOfferExpiresAt } = registration
    const title = holdExpiresAt ? getActivityTitle(registration) : registration.title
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

  function renderPlanNotice(registration: RegistrationResponse) {
    return (
      <Notice
        key={registration.id}
        tone="success"
        icon="calendar-check-outline"
        title={t('plan.title', { title: getActivityTitle(registration) })}
        message={t('plan.message')}
        action={{ label: t('plan.action'), onPress: () => openRegistration(registration) }}
      />
    )
  }

  const expiring = registrations.filter((item) => item.holdExpiresAt ?? item.waitlistOfferExpiresAt)
  const openedPlans = registrations.filter(
    ({ plan, canResume }) =>
      plan && canResume && (!plan.opensAt || Date.parse(plan.opensAt) <= now),
  )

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
      {listOnePerOrder(expiring).map(renderExpiryNotice)}
      {listOnePerOrder(openedPlans).map(renderPlanNotice)}
      <SafetyNotices />
    </>
  )
}
