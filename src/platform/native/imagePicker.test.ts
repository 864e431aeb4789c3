import { FileSystem } from 'react-native-file-access'
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker'
import { request } from 'react-native-permissions'

import { imagePicker } from './imagePicker'

jest.mock('react-native-file-access', () => jest.requireActual('../../testing/fakeFileAccess'))
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}))
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'))

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpeg', fileSize: 2048 }

beforeEach(() => jest.mocked(FileSystem.unlink).mockClear())

test('returns a camera photo as an uploadable file in the user files directory', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ assets: [ASSET] })

  const result = await imagePicker.takePhoto()

  const uri = expect.stringMatching(/^file:\/\/\/cache\/user-files\/.+\.jpg$/)
  expect(result).toEqual({
    status: 'picked',
    file: {
      uri,
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 2048,
    },
  })
})

test('returns denied when the camera permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked')

  expect(await imagePicker.takePhoto()).toEqual({ status: 'denied' })
})

test.each([
  { fileName: 'a.jpg', type: 'image/jpg', name: 'a.jpg', mimeType: 'image/jpeg' },
  { fileName: 'a.HEIC', type: 'image/heic', name: 'a.jpg', mimeType: 'image/jpeg' },
  { fileName: 'a.png', type: 'image/png', name: 'a.png', mimeType: 'image/png' },
])('labels a re-encoded $type photo as $mimeType', async ({ fileName, type, name, mimeType }) => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ ...ASSET, fileName, type }] })

  expect(await imagePicker.pickPhoto()).toMatchObject({ file: { name, mimeType } })
})

test.each<[string, ImagePickerResponse]>([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
  ['denied', { errorCode: 'camera_unavailable' }],
  ['error', { errorCode: 'others' }],
  ['error', { assets: [] }],
])('returns %s for the response %j', async (status, response) => {
  jest.mocked(launchCamera).mockResolvedValueOnce(response)

  expect(await imagePicker.takePhoto()).toEqual({ status })
})

test('returns error when the photo cannot be stored', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [ASSET] })
  jest.mocked(FileSystem.mv).mockRejectedValueOnce(new Error('ENOSPC'))

  expect(await imagePicker.pickPhoto()).toEqual({ status: 'error' })
})

test('deletes a photo that cannot be stored', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [ASSET] })
  jest.mocked(FileSystem.mv).mockRejectedValueOnce(new Error('ENOSPC'))

  await imagePicker.pickPhoto()

  expect(FileSystem.unlink).toHaveBeenCalledWith('/tmp/a.jpg')
})

test.each<ImagePickerResponse>([{ assets: [ASSET] }, { errorCode: 'others' }])(
  "deletes only the library's full-size copy after the response %j",
  async (response) => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce(response)
    jest
      .mocked(FileSystem.ls)
      .mockResolvedValueOnce(['rn_image_picker_lib_temp_1.jpg', 'http-cache'])

    await imagePicker.pickPhoto()

    expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual([
      ['/cache/rn_image_picker_lib_temp_1.jpg'],
    ])
  },
)
