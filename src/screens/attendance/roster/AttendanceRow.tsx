import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { formatFullName, joinDetails } from '../../../formatting'
import { markPerson } from '../../../redux/attendance/actions'
import { useAppDispatch } from '../../../redux/hooks'
import { MarkSelector } from './MarkSelector'
import { PersonRow } from './PersonRow'
import { PickedUpRow } from './PickedUpRow'
import { usePersonAttendance } from './usePersonAttendance'

type Props = {
  session: SessionResponse
  person: RosterPerson
  isReadOnly: boolean
  onOpenHistory: (person: RosterPerson) => void
}

/** Selects its own mark from the store, so that marking one person renders no other row. */
export const AttendanceRow = memo(function AttendanceRow({
  session,
  person,
  isReadOnly,
  onOpenHistory,
}: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const { mark, isQueued, pickedUpAt } = usePersonAttendance(session.id, person.id)
  const status = joinDetails(
    person.absenceNote !== null && t('roster.absenceReported'),
    person.absenceNote,
    !person.isEnrolled && !session.cancelledAt && t('roster.withdrawn'),
  )

  if (pickedUpAt)
    return <PickedUpRow session={session} person={person} onOpenHistory={onOpenHistory} />
  return (
    <PersonRow sessionId={session.id} person={person} status={status} isQueued={isQueued}>
      <MarkSelector
        personName={formatFullName(person)}
        value={mark}
        disabled={isReadOnly}
        onChange={(newMark) => dispatch(markPerson(session, person, newMark))}
        onSelectedPress={() => onOpenHistory(person)}
      />
    </PersonRow>
  )
})
