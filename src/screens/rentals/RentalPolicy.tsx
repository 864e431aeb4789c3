import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RentalQuote } from '../../api/generated'
import { Text, useNow } from '../../components'
import { formatDeadline } from '../../formatting'
import { spacing } from '../../theme'
import { ChargeNote } from './ChargeNote'

type Props = { quote: RentalQuote; timeZone: string; isInstant: boolean }

/** When the member pays and until when they can cancel. */
export function RentalPolicy({ quote, timeZone, isInstant }: Props) {
  const { t } = useTranslation('rentals')
  const hasDeadlinePassed = useNow(60_000) > Date.parse(quote.cancelDeadline)
  const keyPrefix = isInstant ? 'instant.cancellation' : 'cancellation'
  return (
    <View style={styles.container}>
      {quote.totalCents > 0 && <ChargeNote isInstant={isInstant} />}
      <Text variant="caption" color="textSecondary">
        {hasDeadlinePassed
          ? t(`${keyPrefix}.afterDeadline`)
          : t(`${keyPrefix}.beforeDeadline`, {
              deadline: formatDeadline(quote.cancelDeadline, timeZone),
            })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.gutter },
})
