import { useTranslation } from 'react-i18next'

import type { SessionResponse } from '../../../api/generated'
import { BottomSheet, EmptyState, QueryView, RadioRow, type QueryResult } from '../../../components'
import {
  formatRelativeDay,
  formatTime,
  getCalendarDate,
  getToday,
  joinDetails,
  type CalendarDate,
} from '../../../formatting'

type Props = {
  visible: boolean
  query: QueryResult<SessionResponse[]>
  selectedId: string | null
  isOptional: boolean
  onSelect: (session: SessionResponse | null) => void
  onClose: () => void
}

export function SessionSheet({ visible, query, selectedId, isOptional, onSelect, onClose }: Props) {
  const { t } = useTranslation('incidents')
  const currentData = query.currentData && listReportableSessions(query.currentData)
  return (
    <BottomSheet visible={visible} title={t('sessions.choose')} onClose={onClose}>
      {isOptional && (
        <RadioRow
          label={t('sessions.none')}
          selected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      <QueryView
        query={{ ...query, currentData }}
        isEmpty={(sessions) => sessions.length === 0 && !isOptional}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            message={t('sessions.empty')}
            action={{ label: t('sessions.backToReport'), onPress: onClose }}
          />
        }>
        {(sessions) =>
          sessions.map((session) => (
            <RadioRow
              key={session.id}
              label={session.title}
              description={joinDetails(
                formatRelativeDay(session.startsAt, session.timezone),
                formatTime(session.startsAt, session.timezone),
                session.room,
              )}
              selected={session.id === selectedId}
              onPress={() => onSelect(session)}
            />
          ))
        }
      </QueryView>
    </BottomSheet>
  )
}

function getSessionDate({ startsAt, timezone }: SessionResponse): CalendarDate {
  return getCalendarDate(startsAt, timezone)
}

/** Returns today's sessions, then earlier days'. Within a day, the server's order is kept. */
function listReportableSessions(sessions: SessionResponse[]): SessionResponse[] {
  return sessions
    .filter((session) => getSessionDate(session) <= getToday(session.timezone))
    .sort((first, second) => Date.parse(getSessionDate(second)) - Date.parse(getSessionDate(first)))
}
