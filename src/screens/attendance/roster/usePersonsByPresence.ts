import { shallowEqual } from 'react-redux'

import type { RosterPerson } from '../../../api/generated'
import { selectPersonsByPresence, type Presence } from '../../../redux/attendance/headCount'
import { useAppSelector } from '../../../redux/hooks'

export function usePersonsByPresence(sessionId: string, presence: Presence): RosterPerson[] {
  return useAppSelector(
    (state) => selectPersonsByPresence(state, sessionId, presence),
    shallowEqual,
  )
}
