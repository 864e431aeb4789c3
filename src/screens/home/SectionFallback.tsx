import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Notice, type QueryResult } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'

type Props = { query: QueryResult<unknown>; skeleton: ReactNode; errorMessage: string }

/** One-line loading, error and offline states. Those of QueryView are too tall for Home. */
export function SectionFallback({ query, skeleton, errorMessage }: Props) {
  const { t } = useTranslation('common')
  const isOnline = useIsOnline()
  if (!isOnline) {
    return (
      <Notice icon="cloud-off-outline" message={t('offline.unavailable')} style={styles.notice} />
    )
  }
  if (query.error === undefined || query.isFetching) return skeleton
  return (
    <Notice
      tone="warning"
      message={errorMessage}
      action={{ label: t('retry'), onPress: query.refetch }}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
})
