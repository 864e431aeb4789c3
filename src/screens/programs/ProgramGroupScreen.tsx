import { useTranslation } from 'react-i18next'

import { useGetProgramGroupQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { OfferingDetails } from '../../offerings/detail/OfferingDetails'
import { convertListedProgram } from '../../offerings/Offering'
import { GroupRows } from './GroupRows'

export function ProgramGroupScreen({ route }: ScreenProps<'ProgramGroup'>) {
  const { t } = useTranslation('programs')
  const query = useGetProgramGroupQuery({ id: route.params.groupId })
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(group) => (
          <OfferingDetails
            offering={convertListedProgram({ ...group.programs[0], group })}
            onRefresh={query.refetch}>
            <GroupRows group={group} />
          </OfferingDetails>
        )}
      </QueryView>
    </Screen>
  )
}
