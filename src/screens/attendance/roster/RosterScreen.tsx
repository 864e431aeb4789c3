import { useTranslation } from 'react-i18next'

import { Header, QueryFallback, ScrollContent } from '../../../components'
import type { ScreenProps } from '../../../navigation/params'
import { AttendanceFrame } from '../AttendanceFrame'
import { RosterSkeleton } from './RosterSkeleton'
import { RosterTabs } from './RosterTabs'
import { useRoster } from './useRoster'

export function RosterScreen({ route }: ScreenProps<'Roster'>) {
  const { t } = useTranslation('attendance')
  const { sessionId } = route.params
  const query = useRoster(sessionId)
  if (query.currentData)
    return <RosterTabs key={sessionId} query={query} roster={query.currentData} />
  return (
    <AttendanceFrame header={<Header title={t('title')} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<RosterSkeleton />} />
      </ScrollContent>
    </AttendanceFrame>
  )
}
