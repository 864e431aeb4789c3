import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Header, HeaderTabs, type QueryResult } from '../../../components'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { AttendanceFrame } from '../AttendanceFrame'
import { MessageButton } from '../instructor/MessageButton'
import { AttendanceTab } from './AttendanceTab'
import { HeadCount } from './HeadCount'
import { HealthTab } from './HealthTab'
import { HereTab } from './HereTab'
import { SubmitButton } from './SubmitButton'
import { usePersonsByPresence } from './usePersonsByPresence'
import { useSessionPhase } from './useSessionPhase'

const TAB_KEYS = ['attendance', 'here', 'health'] as const
const TAB_COMPONENTS = { attendance: AttendanceTab, here: HereTab, health: HealthTab }

type Props = { query: QueryResult<StoredRoster>; roster: StoredRoster }

/** The initial tab is Here now if `isPickupPhase` is true. */
export function RosterTabs({ query, roster }: Props) {
  const { t } = useTranslation('attendance')
  const { session, persons } = roster
  const { lockReason, isPickupDue } = useSessionPhase(session)
  const hasChildrenHere = usePersonsByPresence(session.id, 'here').some(({ isMinor }) => isMinor)
  const isPickupPhase = hasChildrenHere && !lockReason && (isPickupDue || session.submittedAt)
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>(
    isPickupPhase ? 'here' : 'attendance',
  )
  const [searchText, setSearchText] = useState('')
  const search = { value: searchText, onChangeText: setSearchText, placeholder: t('roster.search') }
  const Tab = TAB_COMPONENTS[tabKey]

  function renderFooter() {
    if (persons.length === 0) return null
    const canSubmit = tabKey === 'attendance' && !lockReason && !session.cancelledAt
    if (canSubmit) return <SubmitButton session={session} />
    return session.canSendMessage && lockReason !== 'closed' && <MessageButton session={session} />
  }

  return (
    <AttendanceFrame
      header={
        <>
          <Header title={session.title} search={persons.length > 0 ? search : undefined}>
            <HeadCount sessionId={session.id} />
          </Header>
          <HeaderTabs
            tabs={TAB_KEYS.map((key) => ({ key, label: t(`tabs.${key}`) }))}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
        </>
      }
      footer={renderFooter()}>
      <Tab
        query={query}
        roster={roster}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
      />
    </AttendanceFrame>
  )
}
