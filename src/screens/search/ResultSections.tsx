import { Fragment, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { SearchResults } from '../../api/generated'
import { ScrollContent, SectionHeader, Text, useAnnouncement } from '../../components'
import { ClassActionSheet, type ClassAction } from '../../offerings/classes/ClassActionSheet'
import { ProgramRow } from '../../offerings/list/ProgramRow'
import { convertEventToOffering, convertListedProgram } from '../../offerings/Offering'
import { useRefetchAtDeadlines } from '../../offerings/useRefetchAtDeadlines'
import { spacing } from '../../theme'
import { ClassResultRow } from './ClassResultRow'
import { EventResultRow } from './EventResultRow'
import { countResults, type ResultKind } from './resultKinds'
import { SpaceResultRow } from './SpaceResultRow'

type Props = {
  results: SearchResults
  kinds: ResultKind[]
  onSelectKind: (kind: ResultKind) => void
  onRefresh: () => unknown
}

const SECTION_ORDER: ResultKind[] = ['programs', 'classes', 'events', 'spaces']

/** The rows of each kind while several kinds are shown. */
const PREVIEW_ROW_COUNT = 3

export function ResultSections({ results, kinds, onSelectKind, onRefresh }: Props) {
  const { t } = useTranslation('search')
  const [openSheet, setOpenSheet] = useState<{ action: ClassAction; classId: string }>()
  const { programs, classes, events, spaces } = results
  const classSessions = classes.items.map(({ nextClass }) => nextClass)
  const sheetClass = classSessions.find(({ id }) => id === openSheet?.classId)
  const matchedKinds = SECTION_ORDER.filter(
    (kind) => kinds.includes(kind) && results[kind].totalCount > 0,
  )
  const isPreview = matchedKinds.length > 1
  useRefetchAtDeadlines([...programs.items, ...classSessions, ...events.items], onRefresh)
  useAnnouncement(t('resultCount', { count: countResults(results, kinds) }))

  const rowsByKind: Record<ResultKind, ReactNode[]> = {
    programs: programs.items.map((item) => (
      <ProgramRow key={item.id} program={convertListedProgram(item)} />
    )),
    classes: classes.items.map((item) => (
      <ClassResultRow
        key={item.nextClass.id}
        match={item}
        onAction={(action) => setOpenSheet({ action, classId: item.nextClass.id })}
      />
    )),
    events: events.items.map((item) => (
      <EventResultRow key={item.id} event={convertEventToOffering(item)} />
    )),
    spaces: spaces.items.map((item) => <SpaceResultRow key={item.id} space={item} />),
  }

  function renderSection(kind: ResultKind) {
    const { totalCount } = results[kind]
    const rows = isPreview ? rowsByKind[kind].slice(0, PREVIEW_ROW_COUNT) : rowsByKind[kind]
    const hasMore = rows.length < totalCount
    const viewAll = {
      label: t('viewAll', { count: totalCount }),
      onPress: () => onSelectKind(kind),
    }
    return (
      <Fragment key={kind}>
        <SectionHeader
          title={t(`kinds.${kind}`)}
          action={hasMore && isPreview ? viewAll : undefined}
        />
        {rows}
        {hasMore && !isPreview && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t('truncated', { shown: rows.length, total: totalCount })}
          </Text>
        )}
      </Fragment>
    )
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>{matchedKinds.map(renderSection)}</ScrollContent>
      {openSheet && sheetClass && (
        <ClassActionSheet
          action={openSheet.action}
          classSession={sheetClass}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  note: { padding: spacing.gutter },
})
