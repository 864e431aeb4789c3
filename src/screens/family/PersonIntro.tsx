import type { PersonResponse } from '../../api/generated'
import { Avatar, ListRow } from '../../components'
import { formatFullName } from '../../formatting'
import { useTheme } from '../../theme'

type Props = { person: PersonResponse; description: string; flush?: boolean }

/** Names the person whose records a screen shows, and what the records are for. */
export function PersonIntro({ person, description, flush }: Props) {
  const { colors } = useTheme()
  return (
    <ListRow
      flush={flush}
      leading={<Avatar name={person.firstName} colorIndex={person.colorIndex} />}
      title={formatFullName(person)}
      titleVariant="heading"
      subtitle={description}
      style={!flush && { backgroundColor: colors.surface }}
    />
  )
}
