import { act, fireEvent, renderHook, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { Button, ScreenFooter, SnackbarProvider, useSnackbar } from '..'
import { renderWithProviders } from '../../testing/renderWithProviders'

function SaveFooter() {
  const showSnackbar = useSnackbar()
  return (
    <ScreenFooter>
      <Button label="Save" onPress={() => showSnackbar('Saved')} />
    </ScreenFooter>
  )
}

test('a snackbar message is announced to screen readers', () => {
  const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider })

  act(() => result.current('Dana is booked.'))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Dana is booked.')
})

test('a snackbar is positioned above a tall footer', async () => {
  await renderWithProviders(<SaveFooter />)
  const button = screen.getByRole('button', { name: 'Save' })
  fireEvent(button, 'layout', { nativeEvent: { layout: { height: 180 } } })

  fireEvent.press(button)

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toContainEqual({ bottom: 180 })
})
