import type { ReactNode } from 'react'

import { useGetPersonQuery, type PersonDetailResponse } from '../../api/generated'
import { Header, ListSkeleton, QueryView, Screen } from '../../components'

type Props = {
  personId: string
  title: string
  children: (person: PersonDetailResponse, refetch: () => unknown) => ReactNode
}

/** A screen that shows `children` once the person's records have loaded. */
export function PersonFrame({ personId, title, children }: Props) {
  const query = useGetPersonQuery({ personId })
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(person) => children(person, query.refetch)}
      </QueryView>
    </Screen>
  )
}
