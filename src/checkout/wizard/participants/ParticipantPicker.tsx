import type { PersonEligibility } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import { MemberPicker, MemberQuantityPicker } from '../../../components'
import { createMemberOption } from '../../../offerings/memberOptions'
import type { Offering } from '../../../offerings/Offering'
import { listParticipants, type Quantities } from './selection'

type Props = {
  offering: Offering
  people: PersonEligibility[]
  quantities: Quantities
  onChange: (quantities: Quantities) => void
}

/** Checkboxes for a program and ticket quantities for an event, with eligible people first. */
export function ParticipantPicker({ offering, people, quantities, onChange }: Props) {
  const me = useMe()
  const members = [
    ...people.filter((person) => person.isEligible),
    ...people.filter((person) => !person.isEligible),
  ].map((person) => createMemberOption(person, me.personId))

  return offering.kind === 'event' ? (
    <MemberQuantityPicker
      members={members}
      quantities={quantities}
      maxPerMember={requestLimits.ParticipantRequest.quantity.maximum}
      maxTotal={offering.capacity}
      onChange={onChange}
    />
  ) : (
    <MemberPicker
      members={members}
      selectedIds={listParticipants(people, quantities).map(({ personId }) => personId)}
      onChange={(personIds) => onChange(Object.fromEntries(personIds.map((id) => [id, 1])))}
    />
  )
}
