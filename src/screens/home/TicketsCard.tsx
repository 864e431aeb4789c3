import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { FloatingCard } from './FloatingCard'

type Props = { count: number }

export function TicketsCard({ count }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  return (
    <FloatingCard
      icon="qrcode"
      title={t('cards.tickets')}
      subtitle={count > 0 ? t('cards.ticketCount', { count }) : t('cards.noTickets')}
      onPress={() => navigation.navigate('UpcomingTickets')}
    />
  )
}
