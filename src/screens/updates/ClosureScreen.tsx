import { useTranslation } from 'react-i18next'

import { useClosure } from '../../api/storedQueries'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { ClosureDetails } from './ClosureDetails'

export function ClosureScreen({ route }: ScreenProps<'Closure'>) {
  const { t } = useTranslation('updates')
  const query = useClosure(route.params.closureId)
  return (
    <Screen header={<Header title={t('closure.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(closure) => (
          <ScrollContent onRefresh={query.refetch}>
            <ClosureDetails closure={closure} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
