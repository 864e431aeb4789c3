import type { ClassSession } from '../../api/generated'
import { BookingSheet } from './BookingSheet'
import { CancellationSheet } from './CancellationSheet'
import { WeeklyBookingSheet } from './WeeklyBookingSheet'

const SHEETS = { book: BookingSheet, bookWeekly: WeeklyBookingSheet, cancel: CancellationSheet }

export type ClassAction = keyof typeof SHEETS

type Props = { action: ClassAction; classSession: ClassSession; onClose: () => void }

export function ClassActionSheet({ action, classSession, onClose }: Props) {
  const Sheet = SHEETS[action]
  return <Sheet classSession={classSession} onClose={onClose} />
}
