import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson } from '../../../api/generated'
import { EmptyState } from '../../../components'
import { ClassSpotsSection } from '../instructor/ClassSpotsSection'
import { AttendanceRow } from './AttendanceRow'
import { HistorySheet } from './HistorySheet'
import { RosterList, type RosterTabProps } from './RosterList'
import { RosterSummary } from './RosterSummary'
import { useSessionPhase } from './useSessionPhase'

export function AttendanceTab(props: RosterTabProps) {
  const { t } = useTranslation('attendance')
  const navigation = useNavigation()
  const { roster, searchText } = props
  const { session, persons, classSpots } = roster
  const isReadOnly = useSessionPhase(session).lockReason !== undefined
  const [historyPerson, setHistoryPerson] = useState<RosterPerson>()
  return (
    <>
      <RosterList
        {...props}
        persons={persons}
        renderPerson={(person) => (
          <AttendanceRow
            session={session}
            person={person}
            isReadOnly={isReadOnly}
            onOpenHistory={setHistoryPerson}
          />
        )}
        header={<RosterSummary roster={roster} canMarkRest={!isReadOnly && !searchText.trim()} />}
        footer={classSpots && <ClassSpotsSection session={session} spots={classSpots} />}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            message={t('roster.empty')}
            action={{
              label: t('roster.browse'),
              onPress: () => navigation.navigate('Attendance', undefined, { pop: true }),
            }}
          />
        }
      />
      {historyPerson && (
        <HistorySheet
          session={session}
          person={historyPerson}
          onClose={() => setHistoryPerson(undefined)}
        />
      )}
    </>
  )
}
