import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useListClassesQuery, type ClassSession } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  DayStrip,
  EmptyState,
  FilterButton,
  ListSkeleton,
  QueryList,
  Screen,
  useNow,
} from '../../components'
import { addDays, getCalendarDate } from '../../formatting'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { useRefetchAtDeadlines } from '../../offerings/useRefetchAtDeadlines'
import { spacing } from '../../theme'
import { ClassActionSheet, type ClassAction } from '../../offerings/classes/ClassActionSheet'
import {
  buildFilterParams,
  countActiveFilters,
  createFilters,
  createSelection,
  type FilterSelection,
} from './classFilters'
import { ClassFilterSheet } from './ClassFilterSheet'
import { ClassRow } from './ClassRow'
import { EarlierClassesToggle } from './EarlierClassesToggle'
import { FavoritesToggle } from './FavoritesToggle'

export function ClassScheduleScreen() {
  const { t } = useTranslation(['classes', 'common'])
  const { homeBranch } = useMe()
  const today = getCalendarDate(useNow(60_000), homeBranch.timezone)
  const [requestedDate, setRequestedDate] = useState(today)
  const [favoritesOnly, setFavoritesOnly] = useState(false)
  const [selection, setSelection] = useState<FilterSelection>({})
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)
  const [showsStarted, setShowsStarted] = useState(false)
  const [openSheet, setOpenSheet] = useState<{ action: ClassAction; classId: string } | null>(null)

  // The screen can stay mounted past midnight.
  const date = requestedDate < today ? today : requestedDate
  const filters = createFilters(selection, homeBranch.id)
  const activeFilterCount = countActiveFilters(filters, homeBranch.id)
  const query = useListClassesQuery({ date, favoritesOnly, ...buildFilterParams(filters) })
  const classSessions = query.currentData ?? []
  useRefetchAtDeadlines(classSessions, query.refetch)

  const upcomingClasses = classSessions.filter(
    ({ availability }) => availability !== 'already_started',
  )
  const startedCount = classSessions.length - upcomingClasses.length
  const visibleClasses = showsStarted ? classSessions : upcomingClasses
  const sheetClass = classSessions.find(({ id }) => id === openSheet?.classId)

  function clearFilters() {
    setSelection({})
    setFavoritesOnly(false)
  }

  function renderClass(classSession: ClassSession) {
    return (
      <ClassRow
        classSession={classSession}
        showBranch={filters.branchId !== homeBranch.id}
        onAction={(action) => setOpenSheet({ action, classId: classSession.id })}
      />
    )
  }

  const isFiltered = activeFilterCount > 0 || favoritesOnly
  const emptyDayMessage = date === today ? t('empty.today') : t('empty.day')
  const emptyState =
    isFiltered && startedCount === 0 ? (
      <EmptyState
        icon={favoritesOnly ? 'star-outline' : 'magnify'}
        message={t(favoritesOnly && activeFilterCount === 0 ? 'empty.favorites' : 'empty.filtered')}
        action={{ label: t('common:filters.clear'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="dumbbell"
        title={startedCount > 0 ? t('empty.dayOver') : undefined}
        message={isFiltered ? t('empty.filteredStarted') : emptyDayMessage}
        action={{ label: t('empty.nextDay'), onPress: () => setRequestedDate(addDays(date, 1)) }}
      />
    )

  return (
    <Screen header={<SegmentHeader />}>
      <DayStrip
        selectedDate={date}
        minDate={today}
        onSelectDate={setRequestedDate}
        trailing={
          <View style={styles.controls}>
            <FavoritesToggle checked={favoritesOnly} onChange={setFavoritesOnly} />
            <FilterButton
              activeCount={activeFilterCount}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          </View>
        }
      />
      <QueryList
        key={date}
        query={query}
        getItems={() => visibleClasses}
        getKey={({ id }) => id}
        renderItem={renderClass}
        header={
          startedCount > 0 && (
            <EarlierClassesToggle
              count={startedCount}
              expanded={showsStarted}
              onChange={setShowsStarted}
            />
          )
        }
        empty={emptyState}
        skeleton={<ListSkeleton leading="avatar" hasButton />}
      />
      {isFilterSheetOpen && (
        <ClassFilterSheet
          filters={filters}
          resultCount={query.currentData && visibleClasses.length}
          onChange={(nextFilters) => setSelection(createSelection(nextFilters, homeBranch.id))}
          onClear={activeFilterCount > 0 ? clearFilters : undefined}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {openSheet && sheetClass && (
        <ClassActionSheet
          action={openSheet.action}
          classSession={sheetClass}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
