import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BalanceResponse, RegistrationResponse } from '../../api/generated'
import { useNow } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { spacing, useStyles, type Theme } from '../../theme'
import { BalanceCard } from './BalanceCard'
import { FloatingCard } from './FloatingCard'

type Props = { balance?: BalanceResponse; registrations: RegistrationResponse[] }

/** From this long before an event, its tickets take priority over the balance. */
const TICKET_PRIORITY_MS = 3 * 3_600_000

export function FloatingCards({ balance, registrations }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const now = useNow(60_000)
  const events = registrations.filter(
    ({ endsAt, tickets }) => tickets.length > 0 && Date.parse(endsAt) > now,
  )
  const ticketCount = events.flatMap(({ tickets }) => tickets).length
  const shouldPrioritizeTickets = events.some(
    ({ startsAt }) => Date.parse(startsAt) - now < TICKET_PRIORITY_MS,
  )
  return (
    <View style={styles.row}>
      <View style={styles.pageBackground} />
      <FloatingCard
        icon="barcode-scan"
        title={t('cards.checkIn')}
        subtitle={t('cards.memberCards')}
        onPress={() => navigation.navigate('MemberCards')}
      />
      {isOnline && !shouldPrioritizeTickets && balance && balance.balanceCents > 0 ? (
        <BalanceCard balance={balance} />
      ) : (
        <FloatingCard
          icon="qrcode"
          title={t('cards.tickets')}
          subtitle={
            ticketCount > 0 ? t('cards.ticketCount', { count: ticketCount }) : t('cards.noTickets')
          }
          onPress={() => navigation.navigate('UpcomingTickets')}
        />
      )}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      zIndex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    pageBackground: {
      position: 'absolute',
      top: 38,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.background,
    },
  })
}
