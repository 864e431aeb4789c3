import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BalanceResponse, RegistrationResponse } from '../../api/generated'
import { useIsOnline } from '../../redux/connectivity'
import { spacing, useStyles, type Theme } from '../../theme'
import { BalanceCard } from './BalanceCard'
import { FloatingCard } from './FloatingCard'
import { TicketsCard } from './TicketsCard'

type Props = { balance?: BalanceResponse; registrations: RegistrationResponse[] }

export function FloatingCards({ balance, registrations }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  return (
    <View style={styles.row}>
      <View style={styles.pageBackground} />
      <FloatingCard
        icon="barcode-scan"
        title={t('cards.checkIn')}
        subtitle={t('cards.memberCards')}
        onPress={() => navigation.navigate('MemberCards')}
      />
      {isOnline && balance && balance.balanceCents > 0 ? (
        <BalanceCard balance={balance} />
      ) : (
        <TicketsCard registrations={registrations} />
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
