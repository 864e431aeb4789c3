import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { Button, ScreenFooter } from '../../components'

type Props = { registration: RegistrationResponse }

export function RegistrationFooter({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const { id, tickets } = registration

  if (tickets.length === 0) return null
  return (
    <ScreenFooter>
      <Button
        icon="qrcode"
        label={t('detail.showTickets', { count: tickets.length })}
        onPress={() => navigation.navigate('Tickets', { registrationId: id })}
      />
    </ScreenFooter>
  )
}
