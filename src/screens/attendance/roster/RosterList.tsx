import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson } from '../../../api/generated'
import { EmptyState, QueryList, type QueryResult } from '../../../components'
import { formatFullName, matchesSearch } from '../../../formatting'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { RosterNotices } from './RosterNotices'

export type RosterTabProps = {
  query: QueryResult<StoredRoster>
  roster: StoredRoster
  searchText: string
  onClearSearch: () => void
}

type Props = RosterTabProps & {
  persons: RosterPerson[]
  renderPerson: (person: RosterPerson) => ReactNode
  getSectionTitle?: (person: RosterPerson) => string
  empty: ReactElement
  header?: ReactNode
  footer?: ReactNode
}

/** One tab's searchable list, below the notices that concern the whole session. */
export function RosterList({
  roster,
  searchText,
  onClearSearch,
  persons,
  renderPerson,
  empty,
  header,
  ...listProps
}: Props) {
  const { t } = useTranslation('attendance')
  const noMatch = (
    <EmptyState
      icon="account-search-outline"
      title={t('roster.noMatch.title')}
      message={t('roster.noMatch.message')}
      action={{ label: t('roster.noMatch.clear'), onPress: onClearSearch }}
    />
  )
  return (
    <QueryList
      {...listProps}
      getItems={() => persons.filter((person) => matchesSearch(formatFullName(person), searchText))}
      getKey={({ id }) => id}
      renderItem={renderPerson}
      header={
        <>
          <RosterNotices roster={roster} />
          {header}
        </>
      }
      empty={persons.length > 0 ? noMatch : empty}
    />
  )
}
