import { useTranslation } from 'react-i18next'

import { useGetMembershipQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import { MembershipDetails } from './MembershipDetails'

export function MembershipScreen() {
  const { t } = useTranslation('membership')
  const query = useGetMembershipQuery()
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(membership) => (
          <ScrollContent onRefresh={query.refetch}>
            <MembershipDetails membership={membership} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
