import { useRegistrations } from '../../api/storedQueries'
import { useNow } from '../../components'
import { TicketViewer } from './TicketViewer'

export function UpcomingTicketsScreen() {
  const query = useRegistrations('upcoming')
  const now = useNow(60_000)
  return (
    <TicketViewer
      query={query}
      getRegistrations={(items) => items.filter(({ endsAt }) => Date.parse(endsAt) > now)}
    />
  )
}
