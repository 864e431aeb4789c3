import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { Button, Notice, ScreenFooter, useOfflineReason } from '../../components'
import { canPlan, type Offering } from '../Offering'
import { findUnfinishedRegistration, listActiveRegistrations } from '../offeringTags'
import { getClosedReason } from '../scheduleText'
import { AcceptOfferButton } from './AcceptOfferButton'
import { RegisterButton } from './RegisterButton'

type Props = { offering: Offering }

export function OfferingFooter({ offering }: Props) {
  const { t } = useTranslation('offerings')
  const navigation = useNavigation()
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const { kind, registrations } = offering

  const unfinishedRegistration = findUnfinishedRegistration(registrations)
  if (unfinishedRegistration?.canAcceptOffer) {
    return (
      <ScreenFooter>
        <AcceptOfferButton registration={unfinishedRegistration} />
      </ScreenFooter>
    )
  }
  if (unfinishedRegistration) {
    const { id } = unfinishedRegistration
    return (
      <ScreenFooter>
        <Button
          label={t(canPlan(offering) ? 'actions.editPlan' : `${kind}.resume`)}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Checkout', { registrationId: id })}
        />
      </ScreenFooter>
    )
  }

  const confirmedRegistrations = registrations.filter(({ status }) => status === 'confirmed')
  const hasTickets = kind === 'event' && confirmedRegistrations.length > 0
  const registeredCount = listActiveRegistrations(registrations).flatMap(
    ({ participants }) => participants,
  ).length
  const isRepeatable = hasTickets || offering.groupId !== undefined
  const canAddMore =
    (!getClosedReason(offering) || canPlan(offering)) &&
    (isRepeatable || registeredCount < householdMembers.length)
  const hasRegisterButton = registeredCount === 0 || canAddMore
  const hasPendingRegistration = registrations.some(({ status }) => status === 'pending_payment')

  if (!hasTickets && !hasRegisterButton && !hasPendingRegistration) return null
  return (
    <ScreenFooter>
      {hasPendingRegistration && <Notice icon="timer-outline" message={t('detail.pending')} />}
      {hasTickets && (
        <Button
          icon="qrcode"
          label={t('actions.showTickets')}
          onPress={() =>
            navigation.navigate('Tickets', { registrationId: confirmedRegistrations[0].id })
          }
        />
      )}
      {hasRegisterButton && <RegisterButton offering={offering} />}
    </ScreenFooter>
  )
}
