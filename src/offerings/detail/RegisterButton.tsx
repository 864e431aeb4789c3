import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button, useNow, useOfflineReason } from '../../components'
import { canPlan, type Offering } from '../Offering'
import { listActiveRegistrations } from '../offeringTags'
import { formatCountdown, getClosedReason } from '../scheduleText'

const COUNTDOWN_DURATION_MS = 60 * 60_000

type Props = { offering: Offering }

/** Starts the wizard. In the hour before registration opens, its label counts down. */
export function RegisterButton({ offering }: Props) {
  const { t } = useTranslation('offerings')
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const now = useNow(1000)
  const { id, kind, groupId, availability, registrationOpensAt } = offering
  const hasRegistration = listActiveRegistrations(offering.registrations).length > 0

  function getLabel(): string {
    if (availability === 'registration_not_open' && registrationOpensAt) {
      const remainingMs = Date.parse(registrationOpensAt) - now
      if (remainingMs < COUNTDOWN_DURATION_MS) {
        return t('actions.opensIn', { countdown: formatCountdown(remainingMs) })
      }
    }
    if (hasRegistration && groupId) return t('actions.addMore')
    if (hasRegistration) return t(kind === 'event' ? 'actions.moreTickets' : 'actions.addPerson')
    if (availability === 'full') return t('actions.joinWaitlist')
    if (kind === 'program') return t('actions.register')
    return offering.priceCents === 0 ? t('actions.rsvp') : t('actions.buyTickets')
  }

  function openWizard() {
    navigation.navigate('CheckoutStart', { kind, offeringId: id, groupId })
  }

  return (
    <>
      {canPlan(offering) && (
        <Button
          label={t(offering.group?.unit === 'week' ? 'actions.planWeeks' : 'actions.plan')}
          disabledReason={offlineReason}
          onPress={openWizard}
        />
      )}
      <Button
        variant={hasRegistration ? 'outline' : 'primary'}
        label={getLabel()}
        disabledReason={getClosedReason(offering) ?? offlineReason}
        onPress={openWizard}
      />
    </>
  )
}
