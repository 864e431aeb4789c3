import { useTranslation } from 'react-i18next'

import type { EventResponse } from '../../api/generated'
import { ListRow } from '../../components'

type Props = { event: EventResponse }

/** A person is in one registration per event, so a ticket holder cannot order again. */
export function MoreTicketsRow({ event }: Props) {
  const { t } = useTranslation('offerings')
  const hasTickets = event.registrations.some(({ status }) => status === 'confirmed')
  if (!hasTickets || event.availability !== 'open') return null
  return (
    <ListRow
      icon="ticket-outline"
      title={t('event.moreTickets')}
      subtitle={t('event.moreTicketsHint')}
    />
  )
}
