import { viewDocument } from '@react-native-documents/viewer'

import type { FileViewer } from '../PlatformServices'
import { clearUserFiles, deleteUserFile, writeUserFile } from './userFiles'

const PDF_MIME_TYPE = 'application/pdf'

export const fileViewer: FileViewer = {
  async openPdf({ name, content }) {
    try {
      const uri = await writeUserFile(await readBase64(content), PDF_MIME_TYPE)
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

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result).split('base64,')[1])
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}
