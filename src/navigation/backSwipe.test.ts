import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { State } from 'react-native-gesture-handler'

import { createCheckout } from '../testing/factories/checkout'
import { renderCheckout } from '../testing/wizardScreens'

/** Swipes from the left edge, through the enabled gesture handler of the stack's top card. */
function swipeBack() {
  const [handler] = screen.UNSAFE_root.findAll(
    ({ props }) => props.enabled === true && props.onHandlerStateChange !== undefined,
  )
  const movement = { translationX: 700, translationY: 0, velocityX: 900, velocityY: 0 }
  for (const state of [State.ACTIVE, State.END]) {
    act(() => handler.props.onHandlerStateChange({ nativeEvent: { ...movement, state } }))
  }
}

test.each([false, true])(
  'the back swipe opens the previous step of the wizard (Reduce Motion: %s)',
  async (isMotionReduced) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced)
    await renderCheckout(createCheckout(), 'Review')

    swipeBack()

    expect(await screen.findByText('Step 3 of 5')).toBeOnTheScreen()
  },
)
