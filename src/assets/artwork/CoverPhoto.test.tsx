import { act, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'
import { Image } from 'react-native'

import { createMe } from '../../testing/factories/users'
import { mockResponse, mockRoute } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { CoverPhoto } from './CoverPhoto'

const getImage = () => screen.UNSAFE_getByType(Image)

function renderPhoto() {
  return renderWithProviders(<CoverPhoto url="/programs/program-1/photos/upload-1" />)
}

function failImage() {
  const image = getImage()
  act(() => image.props.onError())
  return image
}

test('passes the address and the access token to the native image', async () => {
  await renderPhoto()

  expect(getImage().props.source).toEqual({
    uri: 'https://api.fieldhouse.test/programs/program-1/photos/upload-1',
    headers: { Authorization: 'Bearer access-1' },
  })
})

test('loads again with a new token after the token expired', async () => {
  await renderPhoto()
  mockResponse('POST /auth/refresh', { access_token: 'access-2', refresh_token: 'refresh-2' })
  mockRoute('GET /me', (request) =>
    request.headers.get('Authorization') === 'Bearer access-2'
      ? HttpResponse.json(createMe())
      : new HttpResponse(null, { status: 401 }),
  )

  failImage()

  await waitFor(() =>
    expect(getImage().props.source.headers).toEqual({ Authorization: 'Bearer access-2' }),
  )
})

test('loads again after reconnecting', async () => {
  const { setOnline } = await renderPhoto()
  setOnline(false)
  const failedImage = failImage()

  setOnline(true)

  await waitFor(() => expect(getImage() === failedImage).toBe(false))
})
