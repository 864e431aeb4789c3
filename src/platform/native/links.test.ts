import { Linking, Platform, Share } from 'react-native'

import { links } from './links'

const CALENDAR_URL = 'webcal://api.fieldhouse.test/calendar.ics'

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined)
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined })
})

test('returns true when an app opens the URL', async () => {
  expect(await links.openUrl('tel:+15035550100')).toBe(true)
})

test('returns false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'))

  expect(await links.openUrl(CALENDAR_URL)).toBe(false)
})

test.each([
  ['ios', 'https://maps.apple.com/?q=5th%20%26%20Main'],
  ['android', 'geo:0,0?q=5th%20%26%20Main'],
] as const)('opens the %s map app with the encoded address', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform)

  await links.openMap('5th & Main')

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl)
})

test.each([
  ['ios', { url: CALENDAR_URL }],
  ['android', { message: CALENDAR_URL }],
] as const)('shares the URL in the field that %s reads', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform)

  await links.shareUrl(CALENDAR_URL)

  expect(Share.share).toHaveBeenLastCalledWith(expectedContent)
})
