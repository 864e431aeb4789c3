import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { Button, ScreenFooter, useOfflineReason } from '../../components'
import { AcceptOfferButton } from '../../offerings/detail/AcceptOfferButton'

type Props = { registration: RegistrationResponse }

export function RegistrationFooter({ registration }: Props) {
  const { t } = useTranslation(['registrations', 'offerings'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const { id, refId, endsAt, tickets, canResume, canAcceptOffer } = registration

  if (canAcceptOffer) {
    return (
      <ScreenFooter>
        <AcceptOfferButton registration={registration} />
      </ScreenFooter>
    )
  }
  if (canResume) {
    return (
      <ScreenFooter>
        <Button
          label={t('detail.resume')}
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Checkout', { registrationId: id })}
        />
      </ScreenFooter>
    )
  }
  if (tickets.length === 0) return null
  return (
    <ScreenFooter>
      <Button
        icon="qrcode"
        label={t('detail.showTickets', { count: tickets.length })}
        onPress={() => navigation.navigate('Tickets', { registrationId: id })}
      />
      {Date.parse(endsAt) > Date.now() && (
        <Button
          variant="outline"
          label={t('offerings:actions.moreTickets')}
          disabled={Boolean(offlineReason)}
          onPress={() => navigation.navigate('CheckoutStart', { kind: 'event', offeringId: refId })}
        />
      )}
    </ScreenFooter>
  )
}
