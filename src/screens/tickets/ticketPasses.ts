import type {
  RegistrationParticipant,
  RegistrationResponse,
  TicketResponse,
} from '../../api/generated'

export type TicketPass = TicketResponse & {
  registration: RegistrationResponse
  holder: RegistrationParticipant
  /** The 1-based position among the registration's tickets. */
  ticketNumber: number
}

/** Returns the registration's tickets in household order. */
export function listTicketPasses(registration: RegistrationResponse): TicketPass[] {
  return registration.participants
    .flatMap((holder) =>
      registration.tickets
        .filter(({ personId }) => personId === holder.id)
        .map((ticket) => ({ ...ticket, registration, holder })),
    )
    .map((pass, index) => ({ ...pass, ticketNumber: index + 1 }))
}
