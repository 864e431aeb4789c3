import { View } from 'react-native'
import { Icon } from '../core/Icon'
import { MemberRow, type MemberOption } from './MemberRow'
import { toggleValue } from './toggleValue'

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
            onPress={() => onChange(toggleValue(selectedIds, member.id))}
            trailing={<Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
          />
        )
      })}
    </View>
  )
}
