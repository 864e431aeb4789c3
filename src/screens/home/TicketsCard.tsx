import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { useNow } from '../../components'
import { FloatingCard } from './FloatingCard'

type Props = { registrations: RegistrationResponse[] }

export function TicketsCard({ registrations }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const now = useNow(60_000)
  const count = registrations
    .filter(({ endsAt }) => Date.parse(endsAt) > now)
    .flatMap(({ tickets }) => tickets).length
  return (
    <FloatingCard
      icon="qrcode"
      title={t('cards.tickets')}
      subtitle={count > 0 ? t('cards.ticketCount', { count }) : t('cards.noTickets')}
      onPress={() => navigation.navigate('UpcomingTickets')}
    />
  )
}
