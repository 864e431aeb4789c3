import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type IncidentStatus } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useIncidentPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import {
  Button,
  EmptyState,
  Header,
  HeaderTabs,
  Notice,
  ListSkeleton,
  QueryList,
  Screen,
} from '../../components'
import { formatRelativeDay } from '../../formatting'
import { useAppSelector } from '../../redux/hooks'
import { useHasPendingWrite } from '../../writes/pendingWrites'
import { INCIDENT_STATUSES } from './incidentOptions'
import { IncidentRow } from './IncidentRow'

const FILTERS = ['all', ...INCIDENT_STATUSES] as const

const UNSENT_DRAFT_TEXT = {
  icon: 'pencil-outline',
  notice: 'list.draft',
  action: 'list.continueReport',
} as const
const SENT_DRAFT_TEXT = {
  icon: 'cloud-sync-outline',
  notice: 'list.checking',
  action: 'list.viewReport',
} as const

export function IncidentListScreen() {
  const { t } = useTranslation('incidents')
  const navigation = useNavigation()
  const canFollowUp = useMe().features.includes('incident_follow_up')
  const hasDraft = useAppSelector((state) => state.encrypted.incidentDraft !== null)
  const isSent = useHasPendingWrite('createIncident')
  const draftText = isSent ? SENT_DRAFT_TEXT : UNSENT_DRAFT_TEXT
  const [filter, setFilter] = useState<IncidentStatus | 'all'>('all')
  const status = filter === 'all' ? undefined : filter
  const query = useInfiniteList(useIncidentPagesInfiniteQuery({ status }))

  const emptyState = status ? (
    <EmptyState
      icon="filter-outline"
      message={t(`list.empty.${status}`)}
      action={{ label: t('list.showAll'), onPress: () => setFilter('all') }}
    />
  ) : (
    <EmptyState
      icon="shield-check-outline"
      message={t(canFollowUp ? 'list.empty.branch' : 'list.empty.own')}
    />
  )

  return (
    <Screen
      header={
        <>
          <Header title={t('list.title')} />
          <HeaderTabs
            tabs={FILTERS.map((key) => ({ key, label: t(`list.filters.${key}`) }))}
            selectedKey={filter}
            onSelect={setFilter}
          />
        </>
      }
      footer={
        <>
          {hasDraft && (
            <Notice tone="warning" icon={draftText.icon} message={t(draftText.notice)} />
          )}
          <Button
            label={t(hasDraft ? draftText.action : 'list.newReport')}
            onPress={() => navigation.navigate('IncidentReport')}
          />
        </>
      }>
      <QueryList
        query={query}
        skeleton={<ListSkeleton leading="avatar" />}
        getItems={(incidents) => incidents}
        getKey={(incident) => incident.id}
        getSectionTitle={(incident) => formatRelativeDay(incident.occurredAt, incident.timezone)}
        renderItem={(incident) => <IncidentRow incident={incident} />}
        empty={emptyState}
      />
    </Screen>
  )
}
