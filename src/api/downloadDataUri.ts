import { readDataUri } from '../platform/readDataUri'
import type { ApiClient } from './ApiClient'

/** Downloads the file at the API path `url` as a URI that `Image` can display. */
export async function downloadDataUri(apiClient: ApiClient, url: string): Promise<string> {
  return readDataUri(await apiClient.sendRequest<Blob>({ url, responseType: 'blob' }))
}
