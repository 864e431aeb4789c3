import { useTranslation } from 'react-i18next'

import { useProgramPagesInfiniteQuery } from '../../../api/infiniteEndpoints'
import { useInfiniteList } from '../../../api/useInfiniteList'
import { BottomSheet, Button, EmptyState, ListRow, QueryView } from '../../../components'
import { formatAgeRange, joinDetails } from '../../../formatting'
import { describeListing } from '../../../offerings/describeListing'
import { convertListedProgram, type Offering } from '../../../offerings/Offering'
import { getAvailabilityTag } from '../../../offerings/offeringTags'
import type { Activity } from '../../orderItems'

type Props = { branchId: string; onSelect: (activity: Activity) => void; onClose: () => void }

export function AddProgramSheet({ branchId, onSelect, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'offerings'])
  const query = useInfiniteList(useProgramPagesInfiniteQuery({ branchId: [branchId] }))

  function renderRow(offering: Offering) {
    const { schedule, price } = describeListing(offering)
    return (
      <ListRow
        key={offering.id}
        chevron
        title={offering.title}
        subtitle={`${schedule}\n${joinDetails(formatAgeRange(offering), price)}`}
        tags={[getAvailabilityTag(offering)]}
        onPress={() => onSelect({ kind: 'program', refId: offering.id, groupId: offering.groupId })}
      />
    )
  }

  return (
    <BottomSheet
      visible
      title={t('addProgram.title')}
      subtitle={t('addProgram.subtitle')}
      onClose={onClose}>
      <QueryView
        query={query}
        isEmpty={(programs) => programs.length === 0}
        empty={<EmptyState icon="whistle-outline" message={t('offerings:program.empty')} />}>
        {(programs) => programs.map(convertListedProgram).map(renderRow)}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('addProgram.more')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </BottomSheet>
  )
}
