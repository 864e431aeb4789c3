import type { ClassSession } from '../../api/generated'
import { formatDate, formatTime, joinDetails } from '../../formatting'
import { BookingSheet } from './BookingSheet'
import { CancellationSheet } from './CancellationSheet'

export type ClassAction = 'book' | 'cancel'

type Props = { action: ClassAction; classSession: ClassSession; onClose: () => void }

export function ClassActionSheet({ action, classSession, onClose }: Props) {
  const { title, startsAt, branch } = classSession
  const startText = `${formatDate(startsAt, branch.timezone, 'weekday')} ${formatTime(startsAt, branch.timezone)}`
  const Sheet = action === 'book' ? BookingSheet : CancellationSheet
  return (
    <Sheet classSession={classSession} subtitle={joinDetails(title, startText)} onClose={onClose} />
  )
}
