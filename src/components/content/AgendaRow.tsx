import { useHasLargeText } from '../../theme'
import { AvatarStack, type AvatarPerson } from './AvatarStack'
import { DateBadge } from './DateBadge'
import { ListRow, type ListRowProps } from './ListRow'

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'tags' | 'onPress' | 'children'> & {
  startsAt: string
  timeZone: string
  people: readonly AvatarPerson[]
}

export function AgendaRow({ startsAt, timeZone, people, children, ...rowProps }: Props) {
  const hasLargeText = useHasLargeText()
  const avatars = people.length > 0 && <AvatarStack people={people} />
  return (
    <ListRow
      {...rowProps}
      titleVariant="heading"
      leading={<DateBadge instant={startsAt} timeZone={timeZone} />}
      trailing={!hasLargeText && avatars}>
      {children}
      {hasLargeText && avatars}
    </ListRow>
  )
}
