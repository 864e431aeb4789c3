import { createPickedFile } from '../../testing/fakePlatformServices'
import { createUploadBody } from './createUploadBody'

test('refers to the file by its URI, name and type', async () => {
  const append = jest.spyOn(FormData.prototype, 'append')

  await createUploadBody(createPickedFile())

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  })
})
