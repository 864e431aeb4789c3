import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { Button, Notice, ScreenFooter, useOfflineReason } from '../../components'
import type { Offering } from '../Offering'
import { findUnfinishedRegistration, listActiveRegistrations } from '../offeringTags'
import { getClosedReason } from '../scheduleText'
import { RegisterButton } from './RegisterButton'

type Props = { offering: Offering }

export function OfferingFooter({ offering }: Props) {
  const { t } = useTranslation('offerings')
  const navigation = useNavigation()
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const { kind, registrations } = offering

  const unfinishedRegistration = findUnfinishedRegistration(registrations)
  if (unfinishedRegistration) {
    const { id, canAcceptOffer } = unfinishedRegistration
    return (
      <ScreenFooter>
        <Button
          label={canAcceptOffer ? t('actions.acceptOffer') : t(`${kind}.resume`)}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Checkout', { registrationId: id })}
        />
      </ScreenFooter>
    )
  }

  const confirmedRegistration = registrations.find(({ status }) => status === 'confirmed')
  const hasTickets = kind === 'event' && confirmedRegistration !== undefined
  const registeredCount = listActiveRegistrations(registrations).flatMap(
    ({ participants }) => participants,
  ).length
  const canAddPerson = !getClosedReason(offering) && registeredCount < householdMembers.length
  const hasRegisterButton = registeredCount === 0 || canAddPerson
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
            navigation.navigate('Tickets', { registrationId: confirmedRegistration.id })
          }
        />
      )}
      {hasRegisterButton && <RegisterButton offering={offering} />}
    </ScreenFooter>
  )
}
