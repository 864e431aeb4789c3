import { StyleSheet, View } from 'react-native'
import { formatList } from '../../formatting'
import { spacing } from '../../theme'
import { Text } from '../core/Text'
import { Avatar } from './Avatar'

export type AvatarPerson = { firstName: string; colorIndex: number }

type Props = { people: readonly AvatarPerson[] }

const MAX_AVATAR_COUNT = 3

export function AvatarStack({ people }: Props) {
  if (people.length === 0) return null
  const visiblePeople =
    people.length > MAX_AVATAR_COUNT ? people.slice(0, MAX_AVATAR_COUNT - 1) : people
  const hiddenCount = people.length - visiblePeople.length
  return (
    <View
      accessible
      role="img"
      aria-label={formatList(people.map((person) => person.firstName))}
      style={styles.stack}>
      {visiblePeople.map((person, index) => (
        <Avatar key={index} name={person.firstName} colorIndex={person.colorIndex} size={24} />
      ))}
      {hiddenCount > 0 && <Text variant="tag" color="textSecondary">{`+${hiddenCount}`}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
})
