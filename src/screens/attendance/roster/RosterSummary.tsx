import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button, Row, Text, useSnackbar } from '../../../components'
import { formatRelativeDay, formatTime, joinDetails } from '../../../formatting'
import { markRemainingPersons } from '../../../redux/attendance/actions'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { useAppDispatch } from '../../../redux/hooks'
import { MIN_TOUCH_TARGET, spacing, useIsCompactLayout } from '../../../theme'
import { usePersonsByPresence } from './usePersonsByPresence'

type Props = { roster: StoredRoster; canMarkRest: boolean }

export function RosterSummary({ roster: { session, persons }, canMarkRest }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const isCompact = useIsCompactLayout()
  const { id, startsAt, timezone } = session
  const unmarkedPersons = usePersonsByPresence(id, 'notArrived')
  const totalCount = persons.length
  const markedCount = totalCount - unmarkedPersons.length
  const time = joinDetails(formatRelativeDay(startsAt, timezone), formatTime(startsAt, timezone))
  const progress = totalCount > 0 && t('roster.progress', { markedCount, totalCount })

  function markRestPresent() {
    dispatch(markRemainingPersons(session, unmarkedPersons, 'present'))
    showSnackbar(t('roster.markedPresent', { count: unmarkedPersons.length }))
  }

  return (
    <Row style={styles.summary}>
      <Text variant="caption" color="textSecondary" style={styles.details}>
        {isCompact && progress ? `${time}\n${progress}` : joinDetails(time, progress)}
      </Text>
      {unmarkedPersons.length > 0 && canMarkRest && (
        <Button variant="link" label={t('roster.markRest')} onPress={markRestPresent} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET + 1,
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 0,
  },
  details: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
})
