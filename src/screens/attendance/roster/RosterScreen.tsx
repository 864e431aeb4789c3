import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, Header, QueryList } from '../../../components'
import { formatFullName, matchesSearch } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { AttendanceFrame } from '../AttendanceFrame'
import { RosterRow } from './RosterRow'
import { RosterSkeleton } from './RosterSkeleton'
import { RosterSummary } from './RosterSummary'
import { SubmitButton } from './SubmitButton'
import { useIsReadOnly } from './useIsReadOnly'
import { useRoster } from './useRoster'

export function RosterScreen({ route }: ScreenProps<'Roster'>) {
  const { t } = useTranslation('attendance')
  const navigation = useNavigation()
  const [searchText, setSearchText] = useState('')
  const query = useRoster(route.params.sessionId)
  const session = query.currentData?.session
  const hasPersons = Boolean(query.currentData?.persons.length)
  const isReadOnly = useIsReadOnly(session)
  const search = { value: searchText, onChangeText: setSearchText, placeholder: t('roster.search') }

  return (
    <AttendanceFrame
      header={<Header title={t('title')} leading="back" search={hasPersons ? search : undefined} />}
      footer={session && hasPersons && !isReadOnly && <SubmitButton session={session} />}>
      <QueryList
        query={query}
        getItems={({ persons }) =>
          persons.filter((person) => matchesSearch(formatFullName(person), searchText))
        }
        getKey={({ id }) => id}
        renderItem={(person) =>
          session && <RosterRow session={session} person={person} isReadOnly={isReadOnly} />
        }
        header={
          query.currentData && (
            <RosterSummary
              roster={query.currentData}
              isFiltered={searchText.trim() !== ''}
              isReadOnly={isReadOnly}
            />
          )
        }
        skeleton={<RosterSkeleton />}
        empty={
          hasPersons ? (
            <EmptyState
              icon="account-search-outline"
              title={t('roster.noMatch.title')}
              message={t('roster.noMatch.message')}
              action={{ label: t('roster.noMatch.clear'), onPress: () => setSearchText('') }}
            />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              message={t('roster.empty')}
              action={{
                label: t('roster.browse'),
                onPress: () => navigation.navigate('Attendance', undefined, { pop: true }),
              }}
            />
          )
        }
      />
    </AttendanceFrame>
  )
}
