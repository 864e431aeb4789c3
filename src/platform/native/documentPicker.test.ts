import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { FileSystem } from 'react-native-file-access'

import { documentPicker } from './documentPicker'

jest.mock('react-native-file-access', () => jest.requireActual('../../testing/fakeFileAccess'))
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'com.adobe.pdf' },
  pick: jest.fn(async () => [
    { uri: 'content://documents/7', name: 'Vaccines.pdf', type: 'application/pdf', size: 4096 },
  ]),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/7/document' }]),
}))

beforeEach(() => jest.clearAllMocks())

test('returns the name, type and size of the picked file', async () => {
  expect(await documentPicker.pickDocument()).toMatchObject({
    status: 'picked',
    file: { name: 'Vaccines.pdf', mimeType: 'application/pdf', sizeBytes: 4096 },
  })
})

test('moves the local copy, not the original', async () => {
  await documentPicker.pickDocument()

  expect(FileSystem.mv).toHaveBeenCalledWith(
    'file:///cache/7/document',
    expect.stringMatching(/^\/cache\/user-files\/.+\.pdf$/),
  )
})

test('offers only the types that the API accepts', async () => {
  await documentPicker.pickDocument()

  expect(pick).toHaveBeenCalledWith({ type: ['com.adobe.pdf', 'public.jpeg', 'public.png'] })
})

test.each([
  ['cancelled', 'OPERATION_CANCELED'],
  ['error', 'UNABLE_TO_OPEN_FILE_TYPE'],
])('returns %s for the error code %s', async (status, code) => {
  jest.mocked(pick).mockRejectedValueOnce({ code })

  expect(await documentPicker.pickImageFile()).toEqual({ status })
})

test('returns error when the file cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri: 'content://documents/7', copyError: 'ENOSPC' },
    ])

  expect(await documentPicker.pickDocument()).toEqual({ status: 'error' })
})
