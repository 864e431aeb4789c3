import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'
import { Notice } from '../feedback/Notice'
import type { QueryResult } from './QueryResult'

type Props = { query: QueryResult<unknown> }

/** Reports a failed refetch of cached data. While offline, OfflineBanner replaces it. */
export function RefreshErrorNotice({ query }: Props) {
  const { t } = useTranslation('common')
  const isOnline = useIsOnline()
  const isStale = query.currentData !== undefined && query.error !== undefined && !query.isFetching
  if (!isOnline || !isStale) {
    return null
  }
  return (
    <Notice
      tone="warning"
      message={t('error.refreshFailed')}
      action={{ label: t('retry'), onPress: query.refetch }}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
