import type {
  RegistrationParticipant,
  RegistrationResponse,
  TicketResponse,
} from '../../api/generated'

type HeldTicket = TicketResponse & {
  registration: RegistrationResponse
  holder: RegistrationParticipant
}

export type TicketPass = HeldTicket & {
  /** The 1-based position among the `ticketCount` tickets for the same event. */
  ticketNumber: number
  ticketCount: number
}

export function listTicketPasses(registrations: RegistrationResponse[]): TicketPass[] {
  const tickets = registrations.flatMap(listHeldTickets)
  return tickets.map((ticket) => {
    const { refId } = ticket.registration
    const eventTickets = tickets.filter(({ registration }) => registration.refId === refId)
    return {
      ...ticket,
      ticketNumber: eventTickets.indexOf(ticket) + 1,
      ticketCount: eventTickets.length,
    }
  })
}

/** Returns the registration's tickets in household order. */
function listHeldTickets(registration: RegistrationResponse): HeldTicket[] {
  return registration.participants.flatMap((holder) =>
    registration.tickets
      .filter(({ personId }) => personId === holder.id)
      .map((ticket) => ({ ...ticket, registration, holder })),
  )
}
