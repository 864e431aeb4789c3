import { AccessibilityInfo } from 'react-native'

import { EmptyState, FilterSheet, Notice } from '../components'
import { renderWithProviders } from '../testing/renderWithProviders'
import { useOfflineAnnouncement } from './useOfflineAnnouncement'

function OfflineAnnouncer() {
  useOfflineAnnouncement()
  return null
}

test('a lost connection is announced', async () => {
  const { setOnline } = await renderWithProviders(<OfflineAnnouncer />)

  setOnline(false)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're offline.")
})

test("a filter's result count is announced", async () => {
  await renderWithProviders(
    <FilterSheet visible resultLabel="Show 7 programs" onClose={jest.fn()}>
      {null}
    </FilterSheet>,
  )

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Show 7 programs')
})

test('an empty result is announced', async () => {
  await renderWithProviders(<EmptyState icon="magnify" title="No match" message="Try again." />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No match. Try again.')
})

test('an error notice is announced', async () => {
  await renderWithProviders(<Notice tone="error" message="Your card was declined." />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your card was declined.')
})
