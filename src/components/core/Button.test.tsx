import { render, screen, userEvent } from '@testing-library/react-native'
import { Button } from './Button'

test('a loading button ignores presses', async () => {
  const onPress = jest.fn()
  render(<Button label="Pay" loading onPress={onPress} />)

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }))

  expect(onPress).not.toHaveBeenCalled()
})

test('disabledReason disables the button and is visible', () => {
  render(<Button label="Cancel" disabledReason="Starts in under 2 h" onPress={jest.fn()} />)

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
  expect(screen.getByText('Starts in under 2 h')).toBeVisible()
})
