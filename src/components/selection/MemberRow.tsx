import { StyleSheet, View } from 'react-native'
import { Avatar } from '../content/Avatar'
import { ListRow, type ListRowProps } from '../content/ListRow'
import { Icon } from '../core/Icon'

export type MemberOption<Id> = {
  id: Id
  firstName: string
  colorIndex: number
  /** Such as "You", "Spouse" or "Age 9". */
  description?: string
  /** Disables the row and replaces the description. */
  disabledReason?: string | null
}

type Props = Pick<ListRowProps, 'role' | 'aria-checked' | 'onPress' | 'trailing'> & {
  member: MemberOption<unknown>
}

export function MemberRow({ member, trailing, ...rowProps }: Props) {
  const isDisabled = Boolean(member.disabledReason)
  return (
    <ListRow
      {...rowProps}
      title={member.firstName}
      titleVariant="heading"
      subtitle={member.disabledReason ?? member.description}
      disabled={isDisabled}
      leading={
        <View style={isDisabled && styles.disabledAvatar}>
          <Avatar name={member.firstName} colorIndex={member.colorIndex} />
        </View>
      }
      trailing={isDisabled ? <Icon name="cancel" color="textSecondary" /> : trailing}
    />
  )
}

const styles = StyleSheet.create({
  disabledAvatar: { opacity: 0.45 },
})
