import { fireEvent, render, screen } from '@testing-library/react-native'
import { MemberPicker, MemberQuantityPicker } from '..'

const members = [
  { id: 'dana', firstName: 'Dana', colorIndex: 0 },
  { id: 'marcus', firstName: 'Marcus', colorIndex: 1 },
  { id: 'theo', firstName: 'Theo', colorIndex: 2, disabledReason: 'For ages 14 and up' },
]

test.each([
  [/Marcus/, ['dana', 'marcus']],
  [/Dana/, []],
])('with Dana selected, pressing %s selects %j', (name, expectedIds) => {
  const onChange = jest.fn()
  render(<MemberPicker members={members} selectedIds={['dana']} onChange={onChange} />)

  fireEvent.press(screen.getByRole('checkbox', { name }))

  expect(onChange).toHaveBeenCalledWith(expectedIds)
})

test('an ineligible member is disabled with the reason', () => {
  render(<MemberPicker members={members} selectedIds={[]} onChange={jest.fn()} />)

  expect(screen.getByRole('checkbox', { disabled: true })).toHaveTextContent(/For ages 14 and up/)
})

test('quantities cannot increase past the total limit', () => {
  render(
    <MemberQuantityPicker
      members={members}
      quantities={{ dana: 2 }}
      maxPerMember={4}
      maxTotal={2}
      onChange={jest.fn()}
    />,
  )

  expect(screen.getByRole('button', { name: 'Increase Marcus' })).toBeDisabled()
})

test("changing a quantity keeps the other members' quantities", () => {
  const onChange = jest.fn()
  render(
    <MemberQuantityPicker
      members={members}
      quantities={{ dana: 2 }}
      maxPerMember={4}
      onChange={onChange}
    />,
  )

  fireEvent.press(screen.getByRole('button', { name: 'Increase Marcus' }))

  expect(onChange).toHaveBeenCalledWith({ dana: 2, marcus: 1 })
})
