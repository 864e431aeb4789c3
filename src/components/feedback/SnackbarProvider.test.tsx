import { act, renderHook } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { SnackbarProvider, useSnackbar } from '..'

test('a snackbar message is announced to screen readers', () => {
  const { result } = renderHook(useSnackbar, { wrapper: SnackbarProvider })

  act(() => result.current('Dana is booked.'))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Dana is booked.')
})
