import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { BranchUpdateResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { BranchUpdateRow, ListSkeleton, SectionHeader, type QueryResult } from '../../components'
import { SectionFallback } from './SectionFallback'

type Props = { query: QueryResult<BranchUpdateResponse[]> }

export function LatestUpdates({ query }: Props) {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useNavigation()
  const { homeBranch } = useMe()
  const updates = query.currentData

  if (updates?.length === 0) return null
  return (
    <>
      <SectionHeader
        large
        title={t('updates', { branch: (updates?.[0].branch ?? homeBranch).name })}
        action={{ label: t('common:viewAll'), onPress: () => navigation.navigate('BranchUpdates') }}
      />
      {updates?.map((update) => (
        <BranchUpdateRow
          key={update.id}
          update={update}
          onPress={() => navigation.navigate('BranchUpdate', { updateId: update.id })}
        />
      ))}
      {!updates && (
        <SectionFallback
          query={query}
          skeleton={<ListSkeleton rowCount={1} />}
          errorMessage={t('updatesFailed')}
        />
      )}
    </>
  )
}
