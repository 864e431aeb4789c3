import { render, screen, userEvent } from '@testing-library/react-native'
import { Text } from 'react-native'

import { ErrorBoundary } from './ErrorBoundary'

afterEach(() => jest.restoreAllMocks())

test('a crashed screen can be reopened', async () => {
  jest.spyOn(console, 'error').mockImplementation()
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed')
  })
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  )
  Content.mockReturnValue(<Text>Home</Text>)

  await userEvent.press(screen.getByRole('button', { name: 'Reopen' }))

  expect(screen.getByText('Home')).toBeOnTheScreen()
})
