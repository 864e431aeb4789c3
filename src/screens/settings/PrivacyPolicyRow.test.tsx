import { screen } from '@testing-library/react-native'

import { createMe } from '../../testing/factories/users'
import { pressButton } from '../../testing/interactions'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { PrivacyPolicyRow } from './PrivacyPolicyRow'

const POLICY_URL = 'https://example.org/privacy'

function renderRow(privacyPolicyUrl: string | null) {
  return renderWithProviders(<PrivacyPolicyRow />, { me: createMe({ privacyPolicyUrl }) })
}

test('opens the privacy policy in the browser', async () => {
  const { services } = await renderRow(POLICY_URL)

  await pressButton(/Privacy policy/)

  expect(services.links.openUrl).toHaveBeenCalledWith(POLICY_URL)
})

test('reports a device without a browser', async () => {
  const { services } = await renderRow(POLICY_URL)
  services.links.openUrl.mockResolvedValue(false)

  await pressButton(/Privacy policy/)

  expect(await screen.findByText("There's no web browser on this device.")).toBeOnTheScreen()
})

test('is hidden when the server has no privacy policy URL', async () => {
  await renderRow(null)

  expect(screen.queryByText('Privacy policy')).toBeNull()
})
