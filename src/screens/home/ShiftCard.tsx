import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { SessionResponse } from '../../api/generated'
import { Button, Card, Text } from '../../components'
import { formatTime } from '../../formatting'
import { spacing, useHasLargeText } from '../../theme'
import { useShiftSummary } from './useShiftSummary'

type Props = { session: SessionResponse; now: number; style: StyleProp<ViewStyle> }

export function ShiftCard({ session, now, style }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const summary = useShiftSummary(session, now)
  const { id, title, startsAt, endsAt, timezone, hasRoster } = session
  return (
    <Card style={style} contentStyle={[styles.content, !hasLargeText && styles.row]}>
      <View accessible style={styles.text}>
        <Text variant="label" color="link">
          {now >= Date.parse(startsAt)
            ? t('shift.now', { time: formatTime(endsAt, timezone) })
            : t('shift.next', { time: formatTime(startsAt, timezone) })}
        </Text>
        <Text variant="subtitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
      {hasRoster && (
        <Button
          small
          label={t('shift.roster')}
          aria-label={`${t('shift.roster')}: ${title}`}
          onPress={() => navigation.navigate('Roster', { sessionId: id })}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
})
