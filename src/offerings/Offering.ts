import type {
  EventResponse,
  Motif,
  OfferingKind,
  Program,
  ProgramGroupSummary,
} from '../api/generated'

/** A program or an event, in the one shape that their lists, details and checkout share. */
export type Offering = Omit<EventResponse, 'sold'> &
  Pick<Program, 'photoUrl'> & {
    kind: Extract<OfferingKind, 'program' | 'event'>
    motif?: Motif
    groupId?: string
    /** Set when the offering stands for its whole group. */
    group?: ProgramGroupSummary
  }

export function convertProgramToOffering(program: Program): Offering {
  return {
    ...program,
    kind: 'program',
    title: program.name,
    groupId: program.group?.id,
    group: undefined,
  }
}

/** In a list, a program of a group stands for the group. */
export function convertListedProgram(program: Program): Offering {
  const { id, group } = program
  const offering = convertProgramToOffering(program)
  return group ? { ...offering, ...group, id, group } : offering
}

/** Whether the member can save a draft, because the program's registration opens later. */
export function canPlan({ kind, availability }: Offering): boolean {
  return kind === 'program' && availability === 'registration_not_open'
}

export function convertEventToOffering(event: EventResponse): Offering {
  return { ...event, kind: 'event', photoUrl: null }
}
