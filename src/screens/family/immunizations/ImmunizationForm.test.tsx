import { screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { createImmunization } from '../../../testing/factories/family'
import { createPickedFile, type FakePlatformServices } from '../../../testing/fakePlatformServices'
import { mockLostResponse } from '../../../testing/lostResponses'
import {
  mockErrorResponse,
  mockPendingResponse,
  mockResponse,
  mockRoute,
  mockServerError,
} from '../../../testing/mockApi'
import { openPerson } from '../../../testing/familyScreens'
import { attachPhoto, fillField, pickDate, pressButton } from '../../../testing/interactions'

const UPLOAD = { url: '/uploads/upload-1' }

describe('a new record', () => {
  let services: FakePlatformServices

  beforeEach(async () => {
    services = (await openPerson()).services
    await pressButton(/^Immunizations/)
    await pressButton('Add a record')
    await fillField('Vaccine', 'MMR')
    await pickDate(/^Date given/, '2022-05-09')
  })

  test('falls back to the file picker when the camera is denied', async () => {
    const file = createPickedFile({ name: 'card.pdf', mimeType: 'application/pdf' })
    services.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' })
    services.documentPicker.pickDocument.mockResolvedValue({ status: 'picked', file })

    await pressButton('Camera')

    expect(await screen.findByText('card.pdf')).toBeOnTheScreen()
  })

  test('rejects a file over 10 MB when it is picked', async () => {
    const file = createPickedFile({ sizeBytes: 10 * 1024 * 1024 + 1 })
    services.documentPicker.pickDocument.mockResolvedValue({ status: 'picked', file })

    await pressButton('Files')

    expect(await screen.findByText(/That file is too large/)).toBeOnTheScreen()
  })

  test('shows progress while the file uploads', async () => {
    mockPendingResponse('POST /uploads')
    await attachPhoto(services)

    await pressButton('Save')

    expect(await screen.findByRole('progressbar', { name: /^Uploading/ })).toBeOnTheScreen()
  })

  test('names the file and the reason when the server rejects it', async () => {
    const message = 'Choose a JPEG, PNG or PDF file.'
    mockErrorResponse('POST /uploads', 415, { code: 'unsupported_file_type', message })
    await attachPhoto(services)

    await pressButton('Save')

    expect(await screen.findByText(/“photo.jpg” is damaged or isn't a JPEG/)).toBeOnTheScreen()
  })

  test('keeps the form for a retry after a failed upload', async () => {
    mockServerError('POST /uploads')
    const requests = mockResponse('POST /persons/:id/immunizations', createImmunization())
    await attachPhoto(services)
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Retry', busy: false })
    mockResponse('POST /uploads', UPLOAD)

    await pressButton('Retry')

    await screen.findByText('Saved')
    expect(requests[0].body).toEqual({ vaccine: 'MMR', date: '2022-05-09', fileUrl: UPLOAD.url })
  })

  test('deletes the picked file after saving', async () => {
    mockResponse('POST /uploads', UPLOAD)
    mockResponse('POST /persons/:id/immunizations', createImmunization())
    await attachPhoto(services)

    await pressButton('Save')

    await waitFor(() =>
      expect(services.fileViewer.deleteFile).toHaveBeenCalledWith(createPickedFile()),
    )
  })

  test('keeps the picked file after a failed save', async () => {
    mockServerError('POST /uploads')
    await attachPhoto(services)

    await pressButton('Save')

    await screen.findByRole('button', { name: 'Retry', busy: false })
    expect(services.fileViewer.deleteFile).not.toHaveBeenCalled()
  })

  test('deletes a picked file that is removed from the form', async () => {
    await attachPhoto(services)

    await pressButton('Remove photo.jpg')

    expect(services.fileViewer.deleteFile).toHaveBeenCalledWith(createPickedFile())
  })

  test('opens the picked photo full screen', async () => {
    await attachPhoto(services)

    await pressButton('View photo.jpg')

    expect(await screen.findByRole('img', { name: 'photo.jpg' })).toBeOnTheScreen()
  })

  test('does not upload the file again when only saving the record failed', async () => {
    mockLostResponse('POST /persons/:id/immunizations').reportNotApplied()
    const uploads = mockResponse('POST /uploads', UPLOAD)
    await attachPhoto(services)
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Retry', busy: false })
    mockResponse('POST /persons/:id/immunizations', createImmunization())

    await pressButton('Retry')

    await screen.findByText('Saved')
    expect(uploads).toHaveLength(1)
  })
})

describe('a record with a stored PDF', () => {
  const fileUrl = '/immunizations/immunization-mmr/files/upload-1'
  let services: FakePlatformServices

  beforeEach(async () => {
    const immunizations = [createImmunization({ fileUrl, fileMediaType: 'application/pdf' })]
    services = (await openPerson({ immunizations })).services
    await pressButton(/^Immunizations/)
    await pressButton(/^MMR/)
  })

  test('downloads the file and opens it in the viewer', async () => {
    const downloads = mockRoute(`GET ${fileUrl}`, () => HttpResponse.text('%PDF-'))

    await pressButton('View PDF document')

    await waitFor(() => expect(services.fileViewer.openPdf).toHaveBeenCalled())
    expect(downloads).toHaveLength(1)
  })

  test('keeps the file when it is saved', async () => {
    const requests = mockResponse('PUT /immunizations/:id', createImmunization())

    await pressButton('Save')

    await screen.findByText('Saved')
    expect(requests[0].body).toMatchObject({ fileUrl })
  })
})
