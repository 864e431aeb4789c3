import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import {
  EmptyState,
  PassPager,
  PassScreen,
  QueryView,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  type QueryResult,
} from '../../components'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { TicketCard } from './TicketCard'
import { listTicketPasses } from './ticketPasses'

type Props<Data> = {
  query: QueryResult<Data>
  getRegistrations: (data: Data) => RegistrationResponse[]
}

export function TicketViewer<Data>({ query, getRegistrations }: Props<Data>) {
  const { t } = useTranslation('tickets')
  const browseAction = useBrowseAction(t('empty.action'), 'events')
  const listPasses = (data: Data) => listTicketPasses(getRegistrations(data))
  return (
    <PassScreen title={t('title')} offlineMessage={t('offline')}>
      <QueryView
        query={query}
        skeleton={
          <ScrollContent padded>
            <Skeleton>
              <SkeletonBlock width="100%" height={480} />
            </Skeleton>
          </ScrollContent>
        }
        isEmpty={(data) => listPasses(data).length === 0}
        empty={
          <ScrollContent>
            <EmptyState icon="ticket-outline" message={t('empty.message')} action={browseAction} />
          </ScrollContent>
        }>
        {(data) => (
          <PassPager
            passes={listPasses(data)}
            renderPass={(pass) => <TicketCard pass={pass} />}
            getCaption={({ registration }) => registration.whatToBring}
          />
        )}
      </QueryView>
    </PassScreen>
  )
}
