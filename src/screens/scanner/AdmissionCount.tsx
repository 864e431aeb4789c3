import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ScannerEventResponse } from '../../api/generated'
import { Icon, ProgressRing, Text } from '../../components'
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme'

type Props = { event: ScannerEventResponse }

export function AdmissionCount({ event }: Props) {
  const { t } = useTranslation('scanner')
  const { title, admittedCount, ticketCount } = event
  return (
    <View accessible style={styles.container}>
      <ProgressRing value={admittedCount} total={ticketCount} size={48}>
        <Icon name="ticket-outline" size={22} />
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('count', { admitted: admittedCount, total: ticketCount })}
        </Text>
        <Text
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {title}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
