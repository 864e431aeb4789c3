import { screen } from '@testing-library/react-native'
import { Text } from '..'
import { renderWithProviders } from '../../testing/renderWithProviders'

test('a time has a no-break space before its meridiem', async () => {
  await renderWithProviders(<Text>Pickup by 4:00 PM</Text>)

  expect(screen.getByText('Pickup by 4:00 PM').children).toEqual(['Pickup by 4:00\u00a0PM'])
})
