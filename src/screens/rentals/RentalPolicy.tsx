import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RentalQuote } from '../../api/generated'
import { Text, useNow } from '../../components'
import { formatDeadline } from '../../formatting'
import { spacing } from '../../theme'
import { ChargeNote } from './ChargeNote'

type Props = { quote: RentalQuote; timeZone: string }

/** When the member pays and until when they can cancel. */
export function RentalPolicy({ quote, timeZone }: Props) {
  const { t } = useTranslation('rentals')
  const hasDeadlinePassed = useNow(60_000) > Date.parse(quote.cancelDeadline)
  return (
    <View style={styles.container}>
      {quote.totalCents > 0 && <ChargeNote />}
      <Text variant="caption" color="textSecondary">
        {hasDeadlinePassed
          ? t('cancellation.afterDeadline')
          : t('cancellation.beforeDeadline', {
              deadline: formatDeadline(quote.cancelDeadline, timeZone),
            })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.gutter },
})
