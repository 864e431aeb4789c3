import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { isDenial } from '../../api/errors'
import { useGetParticipantDayQuery } from '../../api/generated'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import type { RootStackParams, ScreenProps } from '../../navigation/params'
import { DayActions } from './DayActions'
import { DayHeading } from './DayHeading'
import { DayTimeline } from './DayTimeline'

/** An arrival and a dose send no notification, which would refresh the screen. */
const POLLING_INTERVAL_MS = 30_000

export function DayScreen({ route }: ScreenProps<'ParticipantDay'>) {
  const { t } = useTranslation('day')
  const navigation = useNavigation<NavigationProp<RootStackParams, 'ParticipantDay'>>()
  const { registrationId, personId, sessionId } = route.params
  const query = useGetParticipantDayQuery(
    { id: registrationId, personId, sessionId },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  )
  // An adult who has lost access must not keep seeing the cached day.
  const currentData = isDenial(query.error) ? undefined : query.currentData
  return (
    <Screen header={<Header title={query.data?.title ?? t('title')} />}>
      <QueryView query={{ ...query, currentData }} skeleton={<DetailSkeleton hasArtwork />}>
        {(day) => (
          <ScrollContent onRefresh={query.refetch}>
            <CategoryArtwork category={day.category} height={96} />
            <DayHeading day={day} />
            <DayTimeline
              day={day}
              onSelectSession={(id) => navigation.setParams({ sessionId: id })}
            />
            <DayActions registrationId={registrationId} day={day} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
