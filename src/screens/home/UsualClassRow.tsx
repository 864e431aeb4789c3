import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { UsualClass } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Button, getSpotsTag, Row, Text, Touchable } from '../../components'
import { formatDateTime, joinDetails } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { MIN_TOUCH_TARGET, useHasLargeText } from '../../theme'

type Props = { usualClass: UsualClass; onBook: () => void }

export function UsualClassRow({ usualClass, onBook }: Props) {
  const { t } = useTranslation(['classes', 'common'])
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const hasLargeText = useHasLargeText()
  const { homeBranchId } = useMe()
  const { id, title, startsAt, branch, spotsLeft } = usualClass
  const startText = formatDateTime(startsAt, branch.timezone)
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ClassDetail', { classId: id })}
        style={styles.summary}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            startText,
            branch.id !== homeBranchId && branch.name,
            // No-break spaces keep the count on one line with its noun.
            getSpotsTag(spotsLeft).label.replace(/ /g, '\u00a0'),
          )}
        </Text>
      </Touchable>
      <Button
        small
        label={t('book')}
        aria-label={`${t('book')}: ${title}, ${startText}`}
        disabledReason={isOnline ? undefined : t('common:offline.title')}
        onPress={onBook}
        style={hasLargeText ? styles.wrappedAction : styles.action}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  summary: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  action: { maxWidth: '45%' },
  wrappedAction: { width: '100%' },
})
