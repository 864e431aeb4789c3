import { View } from 'react-native'
import { Icon } from '../core/Icon'
import { MemberRow, type MemberOption } from './MemberRow'

type Props<Id> = {
  members: readonly MemberOption<Id>[]
  selectedIds: readonly Id[]
  onChange: (selectedIds: Id[]) => void
}

export function MemberPicker<Id extends string | number>({
  members,
  selectedIds,
  onChange,
}: Props<Id>) {
  function toggleMember(memberId: Id) {
    onChange(
      selectedIds.includes(memberId)
        ? selectedIds.filter((id) => id !== memberId)
        : [...selectedIds, memberId],
    )
  }

  return (
    <View>
      {members.map((member) => {
        const isSelected = selectedIds.includes(member.id)
        return (
          <MemberRow
            key={member.id}
            member={member}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleMember(member.id)}
            trailing={<Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
          />
        )
      })}
    </View>
  )
}
