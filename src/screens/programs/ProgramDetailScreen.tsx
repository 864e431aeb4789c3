import { useTranslation } from 'react-i18next'

import { useGetProgramQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { OfferingDetails } from '../../offerings/detail/OfferingDetails'
import { convertProgramToOffering } from '../../offerings/Offering'
import { ProgramRows } from './ProgramRows'

export function ProgramDetailScreen({ route }: ScreenProps<'ProgramDetail'>) {
  const { t } = useTranslation('programs')
  const query = useGetProgramQuery({ id: route.params.programId })
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(program) => (
          <OfferingDetails offering={convertProgramToOffering(program)} onRefresh={query.refetch}>
            <ProgramRows program={program} />
          </OfferingDetails>
        )}
      </QueryView>
    </Screen>
  )
}
