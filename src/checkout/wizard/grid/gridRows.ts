import type {
  CheckoutState,
  GroupProgram,
  PersonEligibility,
  ProgramGroupDetail,
  RegistrationCreate,
} from '../../../api/generated'
import { listUnfinishedRegistrations } from '../../orderItems'

/** The chosen person ids for each program id. */
export type GridSelection = Partial<Record<string, string[]>>

export type Cell = {
  person: PersonEligibility
  isSelected: boolean
  /** Set when the person cannot be chosen. */
  restriction?: { reasonCode: string; reason?: string }
}

export type GridRow = {
  program: GroupProgram
  cells: Cell[]
  selectedIds: string[]
  /** Whether the chosen people, or one more if none is chosen, join the waitlist. */
  isWaitlist: boolean
}

export function getSavedSelection(checkout: CheckoutState | null): GridSelection {
  return Object.fromEntries(
    listUnfinishedRegistrations(checkout).map(({ refId, participants }) => [
      refId,
      participants.map(({ id }) => id),
    ]),
  )
}

export function buildGridRows(
  group: ProgramGroupDetail,
  selection: GridSelection,
  checkout: CheckoutState | null,
): GridRow[] {
  const people = group.people.filter(({ isEligible }) => isEligible)

  function isSelected(program: GroupProgram, personId: string): boolean {
    const isRestricted = program.restrictions.some((item) => item.personId === personId)
    return !isRestricted && (selection[program.id] ?? []).includes(personId)
  }

  function buildCell(program: GroupProgram, person: PersonEligibility): Cell {
    if (isSelected(program, person.id)) return { person, isSelected: true }
    const hasOverlap = group.programs.some(
      (other) => program.overlappingIds.includes(other.id) && isSelected(other, person.id),
    )
    const restriction = program.restrictions.find(({ personId }) => personId === person.id)
    return {
      person,
      isSelected: false,
      restriction: restriction ?? (hasOverlap ? { reasonCode: 'schedule_conflict' } : undefined),
    }
  }

  return group.programs.map((program) => {
    const cells = people.map((person) => buildCell(program, person))
    const selectedIds = cells.filter((cell) => cell.isSelected).map(({ person }) => person.id)
    const hold = checkout?.registrations.find(
      ({ refId, holdExpiresAt }) => refId === program.id && holdExpiresAt,
    )
    const availableCount = program.spotsLeft + (hold?.participants.length ?? 0)
    const isOpen = program.availability !== 'registration_not_open'
    return {
      program,
      cells,
      selectedIds,
      isWaitlist: isOpen && Math.max(selectedIds.length, 1) > availableCount,
    }
  })
}

export function listGridItems(rows: GridRow[]): RegistrationCreate[] {
  return rows
    .filter(({ selectedIds }) => selectedIds.length > 0)
    .map(({ program, selectedIds, isWaitlist }) => ({
      refId: program.id,
      participants: selectedIds.map((personId) => ({ personId })),
      joinWaitlist: isWaitlist,
    }))
}

export function countSpots(rows: GridRow[]): number {
  return rows.reduce((sum, { selectedIds }) => sum + selectedIds.length, 0)
}
