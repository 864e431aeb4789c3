import type { EventResponse, OfferingKind, Program } from '../api/generated'

/** A program or an event, in the one shape that their lists, details and checkout share. */
export type Offering = Omit<EventResponse, 'sold'> &
  Pick<Program, 'photoUrl'> & { kind: Extract<OfferingKind, 'program' | 'event'> }

export function convertProgramToOffering(program: Program): Offering {
  return { ...program, kind: 'program', title: program.name }
}

export function convertEventToOffering(event: EventResponse): Offering {
  return { ...event, kind: 'event', photoUrl: null }
}
