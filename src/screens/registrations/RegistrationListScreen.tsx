import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Period, RegistrationResponse } from '../../api/generated'
import { useRegistrations } from '../../api/storedQueries'
import {
  Chip,
  ChipRow,
  EmptyState,
  ListSkeleton,
  QueryList,
  Screen,
  useNow,
} from '../../components'
import { formatDate } from '../../formatting'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { useAppDispatch } from '../../redux/hooks'
import { prefetchPastRegistrations } from '../../redux/offline/pastRegistrations'
import { useOfflineEntry } from '../../redux/offline/useSyncedPart'
import { RegistrationRow } from './RegistrationRow'

const PERIODS: Period[] = ['upcoming', 'past']

export function RegistrationListScreen() {
  const { t } = useTranslation('registrations')
  const browseAction = useBrowseAction(t('empty.action'))
  const now = useNow(60_000)
  const [period, setPeriod] = useState<Period>('upcoming')
  const registrations = useRegistrations(period)
  const dispatch = useAppDispatch()
  const isPastStored = useOfflineEntry('pastRegistrations').data !== undefined

  useEffect(() => {
    if (!isPastStored) dispatch(prefetchPastRegistrations())
  }, [dispatch, isPastStored])

  const needsAction = (registration: RegistrationResponse) =>
    period === 'upcoming' && isUnfinished(registration)

  function getSectionTitle(registration: RegistrationResponse): string {
    if (needsAction(registration)) return t('needsAction')
    if (period === 'upcoming' && Date.parse(registration.startsAt) <= now) return t('inProgress')
    return formatDate(registration.startsAt, registration.branch.timezone, 'month')
  }

  return (
    <Screen header={<SegmentHeader />}>
      <ChipRow>
        {PERIODS.map((value) => (
          <Chip
            key={value}
            label={t(`periods.${value}`)}
            selected={value === period}
            onPress={() => setPeriod(value)}
          />
        ))}
      </ChipRow>
      <QueryList
        key={period}
        query={registrations}
        getItems={(items) => [
          ...items.filter(needsAction),
          ...items.filter((item) => !needsAction(item)),
        ]}
        getKey={({ id }) => id}
        getSectionTitle={getSectionTitle}
        renderItem={(item) => <RegistrationRow registration={item} now={now} />}
        skeleton={<ListSkeleton leading="badge" />}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            message={t(`empty.${period}`)}
            action={browseAction}
          />
        }
      />
    </Screen>
  )
}

function isUnfinished({ status, waitlistOfferExpiresAt }: RegistrationResponse): boolean {
  return status === 'draft' || status === 'pending_payment' || waitlistOfferExpiresAt !== null
}
