import { StyleSheet, View } from 'react-native'
import { spacing, useHasLargeText, useIsCompactLayout } from '../../theme'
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
  const isCompact = useIsCompactLayout()
  const areAvatarsBelow = hasLargeText || (isCompact && people.length > 2)
  const avatars = people.length > 0 && <AvatarStack people={people} />
  return (
    <ListRow
      {...rowProps}
      titleVariant="heading"
      leading={<DateBadge instant={startsAt} timeZone={timeZone} />}
      trailing={!areAvatarsBelow && avatars}>
      {children}
      {areAvatarsBelow && <View style={styles.avatarsBelow}>{avatars}</View>}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  avatarsBelow: { marginTop: spacing.xs },
})
