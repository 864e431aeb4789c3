import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { ListBranchUpdatesApiResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  BranchUpdateRow,
  ListSkeleton,
  Notice,
  SectionHeader,
  type QueryResult,
} from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'

type Props = { query: QueryResult<ListBranchUpdatesApiResponse> }

/** Has one-line error and offline states, because QueryView's would outweigh the rest of Home. */
export function LatestUpdates({ query }: Props) {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { homeBranch } = useMe()
  const updates = query.currentData?.items

  function renderFallback() {
    if (!isOnline) {
      const message = t('common:offline.unavailable')
      return <Notice icon="cloud-off-outline" message={message} style={styles.notice} />
    }
    if (query.error === undefined || query.isFetching) return <ListSkeleton rowCount={1} />
    return (
      <Notice
        tone="warning"
        message={t('updatesFailed')}
        action={{ label: t('common:retry'), onPress: query.refetch }}
        style={styles.notice}
      />
    )
  }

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
      {!updates && renderFallback()}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
})
