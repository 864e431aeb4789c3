import { FileSystem } from 'react-native-file-access'

import { createPickedFile } from '../../testing/fakePlatformServices'
import { draftFiles } from './draftFiles'

jest.mock('react-native-file-access', () => jest.requireActual('../../testing/fakeFileAccess'))

const PHOTO = createPickedFile({ uri: 'file:///cache/user-files/a.jpg' })

beforeEach(() => jest.clearAllMocks())

test('copies a new file out of the cache', async () => {
  await draftFiles.setFiles([PHOTO])

  expect(FileSystem.cp).toHaveBeenCalledWith(PHOTO.uri, '/documents/draft-files/a.jpg')
})

test('does not copy a file twice', async () => {
  jest.mocked(FileSystem.ls).mockResolvedValueOnce(['a.jpg'])

  await draftFiles.setFiles([PHOTO])

  expect(FileSystem.cp).not.toHaveBeenCalled()
})

test('deletes only the copies of removed files', async () => {
  jest.mocked(FileSystem.ls).mockResolvedValueOnce(['a.jpg', 'b.jpg'])

  await draftFiles.setFiles([PHOTO])

  expect(jest.mocked(FileSystem.unlink).mock.calls).toEqual([['/documents/draft-files/b.jpg']])
})

test('resolves when a copy cannot be written', async () => {
  jest.mocked(FileSystem.cp).mockRejectedValueOnce(new Error('ENOSPC'))

  await expect(draftFiles.setFiles([PHOTO])).resolves.toBeUndefined()
})

test("finds a copy after the app's directories have moved", () => {
  const copy = draftFiles.getCopy({ ...PHOTO, uri: 'file:///old/documents/draft-files/a.jpg' })

  expect(copy.uri).toBe('file:///documents/draft-files/a.jpg')
})
