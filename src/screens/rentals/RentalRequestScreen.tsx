import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetSpaceQuery, type RegistrationResponse } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { RentalConfirmation } from './RentalConfirmation'
import { RentalForm } from './RentalForm'

export function RentalRequestScreen({ route }: ScreenProps<'RentalRequest'>) {
  const { t } = useTranslation('rentals')
  const { spaceId, ...initialTime } = route.params
  const query = useGetSpaceQuery({ id: spaceId })
  const [registration, setRegistration] = useState<RegistrationResponse>()

  if (registration) return <RentalConfirmation registration={registration} />
  return (
    <Screen
      header={
        <Header
          title={t(query.currentData?.isApprovedInstantly ? 'title' : 'form.title')}
          leading="back"
        />
      }>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(space) => (
          <RentalForm space={space} initialTime={initialTime} onSuccess={setRegistration} />
        )}
      </QueryView>
    </Screen>
  )
}
