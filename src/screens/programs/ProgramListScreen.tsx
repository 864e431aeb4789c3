import { useNavigation } from '@react-navigation/native'

import { useProgramPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { OfferingListScreen } from '../../offerings/list/OfferingListScreen'
import { useOfferingSearch } from '../../offerings/list/useOfferingSearch'
import { convertListedProgram } from '../../offerings/Offering'
import { useAgeFilter } from './useAgeFilter'

export function ProgramListScreen() {
  const navigation = useNavigation()
  const search = useOfferingSearch(useAgeFilter())
  const query = useInfiniteList(useProgramPagesInfiniteQuery(search.params))
  return (
    <OfferingListScreen
      kind="program"
      search={search}
      personId={search.params.personId}
      query={query}
      convertItem={convertListedProgram}
      onOpen={({ id, groupId }) =>
        groupId
          ? navigation.navigate('ProgramGroup', { groupId })
          : navigation.navigate('ProgramDetail', { programId: id })
      }
    />
  )
}
