import { viewDocument } from '@react-native-documents/viewer'
import Share from 'react-native-share'

import type { FileViewer, PdfFile } from '../PlatformServices'
import { readDataUri } from '../readDataUri'
import { clearUserFiles, deleteUserFile, writeUserFile } from './userFiles'

const PDF_MIME_TYPE = 'application/pdf'

async function writePdf({ name, content }: PdfFile): Promise<string> {
  const [, base64Content] = (await readDataUri(content)).split('base64,')
  // `name` can be users' text, so only its word characters enter the path.
  const baseName = name.replace(/\.pdf$/i, '').replace(/\W+/g, '-')
  return writeUserFile(base64Content, `${baseName}.pdf`)
}

export const fileViewer: FileViewer = {
  async openPdf(file) {
    try {
      const uri = await writePdf(file)
      await viewDocument({ uri, mimeType: PDF_MIME_TYPE, headerTitle: file.name })
      return true
    } catch {
      return false
    }
  },
  async sharePdf(file) {
    try {
      await Share.open({ url: await writePdf(file), type: PDF_MIME_TYPE, failOnCancel: false })
      return true
    } catch {
      return false
    }
  },
  // The system can have evicted the file from the cache directory already.
  deleteFile: ({ uri }) => deleteUserFile(uri).catch(() => undefined),
  clearFiles: clearUserFiles,
}
