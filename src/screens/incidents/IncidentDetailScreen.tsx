import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetIncidentQuery } from '../../api/generated'
import {
  Button,
  DetailSkeleton,
  Header,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  useOfflineReason,
} from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { FollowUpSheet } from './FollowUpSheet'
import { FollowUpTimeline } from './FollowUpTimeline'
import { IncidentDetails } from './IncidentDetails'
import { InvolvedPersons } from './summaries/InvolvedPersons'

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const { t } = useTranslation('incidents')
  const query = useGetIncidentQuery({ id: route.params.incidentId })
  const offlineReason = useOfflineReason()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(incident) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <IncidentDetails incident={incident} />
              <InvolvedPersons incident={incident} />
              {incident.canFollowUp && <FollowUpTimeline incident={incident} />}
            </ScrollContent>
            {incident.canFollowUp && (
              <ScreenFooter>
                <Button
                  label={t('followUp.add')}
                  disabledReason={offlineReason}
                  onPress={() => setIsSheetOpen(true)}
                />
              </ScreenFooter>
            )}
            {isSheetOpen && (
              <FollowUpSheet incident={incident} onClose={() => setIsSheetOpen(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
