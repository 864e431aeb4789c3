import { useTranslation } from 'react-i18next'

import { Header, ListSkeleton, QueryView, Screen, type QueryResult } from '../../components'

type Props = { query: QueryResult<unknown> }

/** The loading, error or offline state of a `query` that has no data. */
export function WizardFallback({ query }: Props) {
  const { t } = useTranslation('wizard')
  return (
    <Screen header={<Header title={t('title')} leading="close" />}>
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />}>
        {() => null}
      </QueryView>
    </Screen>
  )
}
