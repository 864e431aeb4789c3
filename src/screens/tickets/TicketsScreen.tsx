import { useRegistration } from '../../api/storedQueries'
import type { ScreenProps } from '../../navigation/params'
import { TicketViewer } from './TicketViewer'

export function TicketsScreen({ route }: ScreenProps<'Tickets'>) {
  const query = useRegistration(route.params.registrationId)
  return <TicketViewer query={query} getRegistrations={(registration) => [registration]} />
}
