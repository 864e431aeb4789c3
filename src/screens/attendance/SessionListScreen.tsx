import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { EmptyState, Header, HeaderTabs, ListSkeleton, QueryList } from '../../components'
import {
  filterSessions,
  SESSION_PERIODS,
  type SessionPeriod,
} from '../../redux/attendance/sessionPeriods'
import { useStaffSessions } from '../../redux/attendance/useStaffSessions'
import { AttendanceFrame } from './AttendanceFrame'
import { SessionRow } from './SessionRow'

export function SessionListScreen() {
  const { t } = useTranslation('attendance')
  const { homeBranch, staffBranch } = useMe()
  const query = useStaffSessions()
  const [period, setPeriod] = useState<SessionPeriod>('today')
  const tabs = SESSION_PERIODS.map((key) => ({ key, label: t(`sessions.periods.${key}`) }))
  const branchTitle = t('sessions.branch', { branch: (staffBranch ?? homeBranch).name })
  const otherPeriod = period === 'today' ? 'upcoming' : 'today'

  return (
    <AttendanceFrame
      header={
        <>
          <Header title={t('title')} leading="back" />
          <HeaderTabs tabs={tabs} selectedKey={period} onSelect={setPeriod} />
        </>
      }>
      <QueryList
        key={period}
        query={query}
        getItems={(sessions) => filterSessions(sessions, period)}
        getKey={({ id }) => id}
        getSectionTitle={({ isAssigned }) => (isAssigned ? t('sessions.mine') : branchTitle)}
        renderItem={(session) => <SessionRow session={session} />}
        skeleton={<ListSkeleton leading="badge" />}
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            message={t(`sessions.empty.${period}`)}
            action={{
              label: t(`sessions.browse.${otherPeriod}`),
              onPress: () => setPeriod(otherPeriod),
            }}
          />
        }
      />
    </AttendanceFrame>
  )
}
