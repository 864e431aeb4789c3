import type { PickedFile } from '../PlatformServices'

/** React Native's networking streams a part that has a `uri` from that file. */
export async function createUploadBody({ uri, name, mimeType }: PickedFile): Promise<FormData> {
  const body = new FormData()
  body.append('file', { uri, name, type: mimeType })
  return body
}
