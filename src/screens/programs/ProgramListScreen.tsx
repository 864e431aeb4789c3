import { useTranslation } from 'react-i18next'

import { useProgramPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { ListSkeleton } from '../../components'
import { ListingCard } from '../../offerings/list/ListingCard'
import { OfferingListScreen } from '../../offerings/list/OfferingListScreen'
import { ProgramRow } from '../../offerings/list/ProgramRow'
import { useBranchFilter } from '../../offerings/list/useBranchFilter'
import { useCategoryFilter } from '../../offerings/list/useCategoryFilter'
import { useDateFilter } from '../../offerings/list/useDateFilter'
import { canPlan, convertListedProgram, type Offering } from '../../offerings/Offering'
import { useAgeFilter } from './useAgeFilter'
import { useWeeklyTimeFilter } from './useWeeklyTimeFilter'

export function ProgramListScreen() {
  const { t } = useTranslation(['programs', 'offerings'])
  const branch = useBranchFilter()
  const age = useAgeFilter()
  const weeklyTime = useWeeklyTimeFilter()
  const category = useCategoryFilter()
  const dates = useDateFilter()
  const criteria = [age, weeklyTime, category, dates]
  const isFeaturedFirst = criteria.every((filter) => filter.isDefault)
  const pagesQuery = useProgramPagesInfiniteQuery({
    ...branch.params,
    ...age.params,
    ...weeklyTime.params,
    ...category.params,
    ...dates.params,
    isFeaturedFirst,
  })
  const featuredId = pagesQuery.currentData?.pages[0].featuredId

  function getActionLabel(program: Offering): string {
    if (!canPlan(program)) return t('seeDetails')
    return t(`offerings:actions.${program.group?.unit === 'week' ? 'planWeeks' : 'plan'}`)
  }

  function renderProgram(program: Offering) {
    return program.id === featuredId ? (
      <ListingCard offering={program} actionLabel={getActionLabel(program)} />
    ) : (
      <ProgramRow program={program} personId={age.params.personId} />
    )
  }

  return (
    <OfferingListScreen
      kind="program"
      filters={[branch, ...criteria]}
      query={useInfiniteList(pagesQuery)}
      convertItem={convertListedProgram}
      renderOffering={renderProgram}
      skeleton={<ListSkeleton leading="thumbnail" />}
    />
  )
}
