import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  useListWalkInCandidatesQuery,
  type NamedPerson,
  type SessionResponse,
} from '../../../api/generated'
import {
  BottomSheet,
  Input,
  ListRow,
  ListSkeleton,
  QueryView,
  Text,
  useDebouncedValue,
} from '../../../components'
import { formatFullName, joinDetails } from '../../../formatting'
import { describeSession } from '../describeSession'

const MIN_SEARCH_LENGTH = 3
const MAX_SEARCH_LENGTH = 100

type Props = {
  session: SessionResponse
  onSelect: (person: NamedPerson) => void
  onClose: () => void
}

export function WalkInSheet({ session, onSelect, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const canSearch = search.length >= MIN_SEARCH_LENGTH
  const query = useListWalkInCandidatesQuery({ id: session.id, search }, { skip: !canSearch })
  return (
    <BottomSheet
      visible
      padded
      title={t('walkIn.title')}
      subtitle={describeSession(session)}
      onClose={onClose}>
      <Input
        autoFocus
        autoCorrect={false}
        aria-label={t('walkIn.search')}
        placeholder={t('walkIn.search')}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {canSearch ? (
        <QueryView
          query={query}
          skeleton={<ListSkeleton rowCount={2} />}
          isEmpty={(candidates) => candidates.length === 0}
          empty={<Text color="textSecondary">{t('walkIn.noMatch')}</Text>}>
          {(candidates) =>
            candidates.map((candidate) => (
              <ListRow
                flush
                key={candidate.id}
                chevron={!candidate.ineligibleReason}
                title={formatFullName(candidate)}
                subtitle={joinDetails(
                  t('walkIn.number', { suffix: candidate.memberNumberSuffix }),
                  candidate.ineligibleReason,
                )}
                disabled={candidate.ineligibleReason !== null}
                onPress={() => onSelect(candidate)}
              />
            ))
          }
        </QueryView>
      ) : (
        <Text color="textSecondary">{t('walkIn.hint')}</Text>
      )}
    </BottomSheet>
  )
}
