import { viewDocument } from '@react-native-documents/viewer'
import { FileSystem } from 'react-native-file-access'
import Share from 'react-native-share'

import { createPickedFile } from '../../testing/fakePlatformServices'
import { fileViewer } from './fileViewer'

jest.mock('react-native-file-access', () => jest.requireActual('../../testing/fakeFileAccess'))
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }))
jest.mock('react-native-share', () => ({ open: jest.fn() }))

const PDF = { name: 'Vaccines.pdf', content: new Blob(['%PDF']) }
const PDF_BASE64 = 'JVBERg=='

// Node has no FileReader.
class FakeFileReader {
  result = `data:application/pdf;base64,${PDF_BASE64}`
  onload = () => undefined
  readAsDataURL = () => this.onload()
}

beforeAll(() => {
  Object.assign(globalThis, { FileReader: FakeFileReader })
})

beforeEach(() => jest.clearAllMocks())

test('shows the file that it wrote', async () => {
  await fileViewer.openPdf(PDF)

  const [path] = jest.mocked(FileSystem.writeFile).mock.calls[0]
  expect(viewDocument).toHaveBeenCalledWith({
    uri: `file://${path}`,
    mimeType: 'application/pdf',
    headerTitle: 'Vaccines.pdf',
  })
})

test('writes the content without the data URL prefix', async () => {
  await fileViewer.openPdf(PDF)

  expect(FileSystem.writeFile).toHaveBeenCalledWith(expect.any(String), PDF_BASE64, 'base64')
})

test('returns false when the device has no PDF viewer', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' })

  expect(await fileViewer.openPdf(PDF)).toBe(false)
})

test('shares the file under its name, without path separators', async () => {
  await fileViewer.sharePdf({ ...PDF, name: 'receipt 1/2.pdf' })

  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringMatching(/^file:\/\/\/cache\/user-files\/[\w-]+\/receipt-1-2\.pdf$/),
    type: 'application/pdf',
    failOnCancel: false,
  })
})

test('deletes a picked file by its decoded path', async () => {
  await fileViewer.deleteFile(createPickedFile({ uri: 'file:///app%20cache/photo.jpg' }))

  expect(FileSystem.unlink).toHaveBeenCalledWith('/app cache/photo.jpg')
})

test('ignores a picked file that no longer exists', async () => {
  jest.mocked(FileSystem.unlink).mockRejectedValueOnce(new Error('ENOENT'))

  await expect(fileViewer.deleteFile(createPickedFile())).resolves.toBeUndefined()
})

test('deletes the user files directory on clearFiles', async () => {
  await fileViewer.clearFiles()

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/user-files')
})

test('skips the deletion when no file was ever stored', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValueOnce(false)

  await fileViewer.clearFiles()

  expect(FileSystem.unlink).not.toHaveBeenCalled()
})

test("deletes the image picker's copies on clearFiles", async () => {
  jest.mocked(FileSystem.ls).mockResolvedValueOnce(['rn_image_picker_lib_temp_1.jpg'])

  await fileViewer.clearFiles()

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/rn_image_picker_lib_temp_1.jpg')
})
