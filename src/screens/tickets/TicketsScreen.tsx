import type { RegistrationResponse } from '../../api/generated'
import { useRegistration, useRegistrations } from '../../api/storedQueries'
import type { ScreenProps } from '../../navigation/params'
import { TicketViewer } from './TicketViewer'

/** The tickets of one registration, followed by the household's others for the same event. */
export function TicketsScreen({ route }: ScreenProps<'Tickets'>) {
  const query = useRegistration(route.params.registrationId)
  const { data: upcomingRegistrations = [] } = useRegistrations('upcoming')

  function listEventRegistrations(registration: RegistrationResponse): RegistrationResponse[] {
    const otherRegistrations = upcomingRegistrations.filter(
      ({ id, refId }) => refId === registration.refId && id !== registration.id,
    )
    return [registration, ...otherRegistrations]
  }

  return <TicketViewer query={query} getRegistrations={listEventRegistrations} />
}
