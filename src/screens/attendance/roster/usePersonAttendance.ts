import { shallowEqual } from 'react-redux'

import {
  selectPersonAttendance,
  type PersonAttendance,
} from '../../../redux/attendance/personAttendance'
import { useAppSelector } from '../../../redux/hooks'

export function usePersonAttendance(sessionId: string, personId: string): PersonAttendance {
  return useAppSelector((state) => selectPersonAttendance(state, sessionId, personId), shallowEqual)
}
