import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { Text } from '../../../components'
import { PRESENCES, selectHeadCount } from '../../../redux/attendance/headCount'
import { useAppSelector } from '../../../redux/hooks'
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../../theme'

type Props = { sessionId: string }

export function HeadCount({ sessionId }: Props) {
  const { t } = useTranslation('attendance')
  const headCount = useAppSelector((state) => selectHeadCount(state, sessionId), shallowEqual)
  return (
    <View style={styles.row}>
      {PRESENCES.map((presence) => (
        <View
          key={presence}
          accessible
          role="group"
          aria-label={`${t(`presence.${presence}`)}: ${headCount[presence]}`}
          style={styles.cell}>
          <Text
            variant="headline"
            color={presence === 'here' ? 'accent' : 'onHeader'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.count}>
            {headCount[presence]}
          </Text>
          <Text
            variant="caption"
            color="onHeaderSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {t(`presence.${presence}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginVertical: -spacing.sm, marginHorizontal: -spacing.sm },
  cell: { flex: 1, alignItems: 'center' },
  count: { fontSize: 30, lineHeight: 34 },
})
