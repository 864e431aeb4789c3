import { viewDocument } from '@react-native-documents/viewer'

import type { FileViewer } from '../PlatformServices'
import { readDataUri } from '../readDataUri'
import { clearUserFiles, deleteUserFile, writeUserFile } from './userFiles'

const PDF_MIME_TYPE = 'application/pdf'

export const fileViewer: FileViewer = {
  async openPdf({ name, content }) {
    try {
      const [, base64Content] = (await readDataUri(content)).split('base64,')
      const uri = await writeUserFile(base64Content, PDF_MIME_TYPE)
      await viewDocument({ uri, mimeType: PDF_MIME_TYPE, headerTitle: name })
      return true
    } catch {
      return false
    }
  },
  // The system can have evicted the file from the cache directory already.
  deleteFile: ({ uri }) => deleteUserFile(uri).catch(() => undefined),
  clearFiles: clearUserFiles,
}
