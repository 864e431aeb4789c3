import { useTranslation } from 'react-i18next'

import { DetailSkeleton, Header, QueryFallback } from '../../../components'
import type { ScreenProps } from '../../../navigation/params'
import { AttendanceFrame } from '../AttendanceFrame'
import { useRoster } from '../roster/useRoster'
import { SafetySheet } from './SafetySheet'

export function SafetySheetScreen({ route }: ScreenProps<'SafetySheet'>) {
  const { t } = useTranslation('attendance')
  const { sessionId, personId } = route.params
  const query = useRoster(sessionId)
  return (
    <AttendanceFrame header={<Header title={t('safety.title')} leading="back" />}>
      {query.currentData ? (
        <SafetySheet roster={query.currentData} personId={personId} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </AttendanceFrame>
  )
}
