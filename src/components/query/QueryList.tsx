import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native'
import { spacing, useTheme } from '../../theme'
import { SectionHeader } from '../content/SectionHeader'
import { useRefreshControl } from '../layout/useRefreshControl'
import { useReportUpdatedAt } from '../layout/useReportUpdatedAt'
import { QueryFallback } from './QueryFallback'
import type { QueryResult } from './QueryResult'
import { RefreshErrorNotice } from './RefreshErrorNotice'

type Props<Data, Item> = {
  query: QueryResult<Data>
  getItems: (data: Data) => readonly Item[]
  getKey: (item: Item) => string | number
  renderItem: (item: Item) => ReactNode
  /** Adds a SectionHeader above each run of items that share a title. */
  getSectionTitle?: (item: Item) => string
  /** `cards` adds gutters and gaps around the items. */
  layout?: 'rows' | 'cards'
  empty: ReactElement
  skeleton?: ReactNode
  header?: ReactNode
  footer?: ReactNode
}

/** A virtualized list with the states of QueryView, pull to refresh and load-more. */
export function QueryList<Data, Item>({
  query,
  getItems,
  getKey,
  renderItem,
  getSectionTitle,
  layout = 'rows',
  empty,
  skeleton,
  header,
  footer,
}: Props<Data, Item>) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const refreshControl = useRefreshControl(query.refetch)
  useReportUpdatedAt(query.fulfilledTimeStamp)
  const data = query.currentData
  const items = data === undefined ? [] : getItems(data)

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && query.error === undefined) {
      query.fetchNextPage?.()
    }
  }

  function renderSectionHeader(item: Item, previousItem: Item | undefined) {
    const title = getSectionTitle?.(item)
    const previousTitle = previousItem === undefined ? undefined : getSectionTitle?.(previousItem)
    return title && title !== previousTitle ? <SectionHeader title={title} /> : null
  }

  return (
    <>
      <RefreshErrorNotice query={query} />
      <FlatList
        data={items}
        keyExtractor={(item) => String(getKey(item))}
        renderItem={({ item, index }) => (
          <>
            {renderSectionHeader(item, items[index - 1])}
            <View style={layout === 'cards' && styles.card}>{renderItem(item)}</View>
          </>
        )}
        ListHeaderComponent={<View>{header}</View>}
        ListEmptyComponent={
          data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isFetchingNextPage && (
              <ActivityIndicator
                accessible
                accessibilityLabel={t('loading')}
                color={colors.text}
                style={styles.spinner}
              />
            )}
            {footer}
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: { paddingBottom: spacing.lg },
  spinner: { padding: spacing.gutter },
})
