import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetParticipantDayQuery } from '../../api/generated'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import type { RootStackParams, ScreenProps } from '../../navigation/params'
import { useStoredDay } from '../../redux/participantDays'
import { DayActions } from './DayActions'
import { DayHeading } from './DayHeading'
import { DayTimeline } from './DayTimeline'

/** An arrival and a dose send no notification, which would refresh the screen. */
const POLLING_INTERVAL_MS = 30_000

export function DayScreen({ route }: ScreenProps<'ParticipantDay'>) {
  const { t } = useTranslation('day')
  const navigation = useNavigation<NavigationProp<RootStackParams, 'ParticipantDay'>>()
  const { registrationId, personId, sessionId } = route.params
  const args = { id: registrationId, personId, sessionId }
  const query = useGetParticipantDayQuery(args, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  })
  const stored = useStoredDay(args)
  // An earlier status would mislead while the current one loads, so it shows only after a failure.
  const result =
    stored && query.error && !query.currentData
      ? { ...query, currentData: stored.day, fulfilledTimeStamp: stored.receivedAt }
      : query
  return (
    <Screen header={<Header title={(query.data ?? stored?.day)?.title ?? t('title')} />}>
      <QueryView query={result} skeleton={<DetailSkeleton hasArtwork />}>
        {(day) => (
          <ScrollContent onRefresh={query.refetch}>
            <CategoryArtwork category={day.category} motif={day.motif} height={96} />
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
