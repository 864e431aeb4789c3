import { View } from 'react-native'
import { MemberRow, type MemberOption } from './MemberRow'
import { Stepper } from './Stepper'

type Props<Id extends string | number> = {
  members: readonly MemberOption<Id>[]
  quantities: Partial<Record<Id, number>>
  maxPerMember: number
  maxTotal?: number
  onChange: (quantities: Partial<Record<Id, number>>) => void
}

export function MemberQuantityPicker<Id extends string | number>({
  members,
  quantities,
  maxPerMember,
  maxTotal = Infinity,
  onChange,
}: Props<Id>) {
  const total = members.reduce((sum, member) => sum + (quantities[member.id] ?? 0), 0)
  return (
    <View>
      {members.map((member) => {
        const quantity = quantities[member.id] ?? 0
        return (
          <MemberRow
            key={member.id}
            member={member}
            trailing={
              <Stepper
                label={member.firstName}
                value={quantity}
                max={Math.min(maxPerMember, quantity + maxTotal - total)}
                onChange={(value) => onChange({ ...quantities, [member.id]: value })}
              />
            }
          />
        )
      })}
    </View>
  )
}
