import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { Button, Notice, Row, Text, useSnackbar } from '../../../components'
import { formatRelativeDay, formatTime, joinDetails } from '../../../formatting'
import { markPersons } from '../../../redux/attendance/actions'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { selectUnmarkedPersons } from '../../../redux/attendance/selectors'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { spacing } from '../../../theme'
import { MissingSheetsNotice } from '../safety/MissingSheetsNotice'

type Props = { roster: StoredRoster; isFiltered: boolean; isReadOnly: boolean }

export function RosterSummary({ roster, isFiltered, isReadOnly }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const { session, persons } = roster
  const { id, title, startsAt, timezone } = session
  const unmarkedPersons = useAppSelector((state) => selectUnmarkedPersons(state, id), shallowEqual)
  const totalCount = persons.length
  const markedCount = totalCount - unmarkedPersons.length

  function markRestPresent() {
    dispatch(markPersons(session, unmarkedPersons, 'present'))
    showSnackbar(t('roster.markedPresent', { count: unmarkedPersons.length }))
  }

  return (
    <Row style={styles.summary}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatRelativeDay(startsAt, timezone),
            formatTime(startsAt, timezone),
            totalCount > 0 && t('roster.progress', { markedCount, totalCount }),
          )}
        </Text>
      </View>
      {unmarkedPersons.length > 0 && !isReadOnly && !isFiltered && (
        <Button variant="link" label={t('roster.markRest')} onPress={markRestPresent} />
      )}
      {isReadOnly ? (
        <Notice icon="lock-outline" message={t('roster.readOnly')} style={styles.notice} />
      ) : (
        totalCount > 0 && <MissingSheetsNotice roster={roster} style={styles.notice} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.lg },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  notice: { width: '100%', marginTop: spacing.sm },
})
