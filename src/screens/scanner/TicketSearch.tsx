import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import { type ScannerEventResponse } from '../../api/generated'
import { useScannerTicketPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { EmptyState, Input, ListSkeleton, QueryList, useDebouncedValue } from '../../components'
import { spacing } from '../../theme'
import { TicketRow } from './TicketRow'
import type { Scan } from './useTicketScan'

type Props = {
  event: ScannerEventResponse
  header: ReactNode
  scan: Scan | null
  onAdmit: (code: string) => void
  onFocus: () => void
}

export function TicketSearch({ event, header, scan, onAdmit, onFocus }: Props) {
  const { t } = useTranslation('scanner')
  const [text, setText] = useState('')
  const search = useDebouncedValue(text.trim())
  const query = useInfiniteList(useScannerTicketPagesInfiniteQuery({ id: event.id, search }))

  function admitTicket(code: string) {
    Keyboard.dismiss()
    onAdmit(code)
  }

  const emptyState = search ? (
    <EmptyState
      icon="account-search-outline"
      title={t('search.noMatchTitle')}
      message={t('search.noMatch')}
      action={{ label: t('search.clear'), onPress: () => setText('') }}
    />
  ) : (
    <EmptyState
      icon="ticket-outline"
      message={t('search.empty')}
      action={{ label: t('search.refresh'), onPress: () => query.refetch() }}
    />
  )

  return (
    <>
      <Input
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        autoCapitalize="words"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={100}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        onFocus={onFocus}
        style={styles.input}
      />
      <QueryList
        query={query}
        header={header}
        getItems={(tickets) => tickets}
        getKey={(ticket) => ticket.id}
        skeleton={<ListSkeleton hasButton />}
        renderItem={(ticket) => (
          <TicketRow
            ticket={ticket}
            timeZone={event.timezone}
            disabled={scan?.status === 'pending'}
            onAdmit={() => admitTicket(ticket.code)}
          />
        )}
        empty={emptyState}
      />
    </>
  )
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
})
