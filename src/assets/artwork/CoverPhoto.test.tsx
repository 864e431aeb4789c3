import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { Button, Image } from 'react-native'

import { downloadDataUri } from '../../api/downloadDataUri'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { CoverPhoto } from './CoverPhoto'

// Node has no FileReader.
jest.mock('../../api/downloadDataUri')

function RemountablePhoto() {
  const [mountCount, setMountCount] = useState(1)
  return (
    <>
      <CoverPhoto key={mountCount} url="/programs/program-1/photos/upload-1" />
      <Button title="Remount" onPress={() => setMountCount(mountCount + 1)} />
    </>
  )
}

test('a photo that mounts again is not downloaded again', async () => {
  jest.mocked(downloadDataUri).mockResolvedValue('data:image/png;base64,AAAA')
  await renderWithProviders(<RemountablePhoto />)
  await waitFor(() => screen.UNSAFE_getByType(Image))

  fireEvent.press(screen.getByText('Remount'))

  await waitFor(() => screen.UNSAFE_getByType(Image))
  expect(downloadDataUri).toHaveBeenCalledTimes(1)
})
