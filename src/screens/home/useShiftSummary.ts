import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'

import type { SessionResponse } from '../../api/generated'
import { joinDetails } from '../../formatting'
import { selectHeadCount } from '../../redux/attendance/headCount'
import { selectRoster } from '../../redux/attendance/selectors'
import { hasEnded } from '../../redux/attendance/sessionPeriods'
import { useAppSelector } from '../../redux/hooks'

/** Describes a session from its stored roster: the head count while it runs, else who is expected. */
export function useShiftSummary(session: SessionResponse, now: number): string {
  const { t } = useTranslation('home')
  const isStored = useAppSelector((state) => selectRoster(state, session.id) !== undefined)
  const { here, absent, notArrived } = useAppSelector(
    (state) => selectHeadCount(state, session.id),
    shallowEqual,
  )

  if (hasEnded(session, now))
    return joinDetails(session.room, t(session.cancelledAt ? 'shift.cancelled' : 'shift.ended'))
  if (isStored && now >= Date.parse(session.startsAt)) {
    return joinDetails(
      t('shift.here', { number: here }),
      notArrived > 0 && t('shift.notArrived', { number: notArrived }),
    )
  }
  return joinDetails(
    session.room,
    t('shift.people', { count: session.participantCount }),
    absent > 0 && t('shift.absences', { count: absent }),
  )
}
