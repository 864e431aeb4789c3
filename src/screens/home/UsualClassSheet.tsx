import { useGetClassQuery, type UsualClass } from '../../api/generated'
import { BookingSheet } from '../../offerings/classes/BookingSheet'

type Props = { usualClass: UsualClass; onClose: () => void }

/** Opens at once, and loads the class so that it offers the waitlist if the spots have gone. */
export function UsualClassSheet({ usualClass, onClose }: Props) {
  const { currentData } = useGetClassQuery({ id: usualClass.id })
  return (
    <BookingSheet
      classSession={currentData ?? usualClass}
      initialPersonIds={usualClass.personIds}
      onClose={onClose}
    />
  )
}
