import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker'
import { Platform } from 'react-native'

import type { DocumentPicker, PickResult } from '../PlatformServices'
import { storePickedFile } from './userFiles'

// types.images would also offer HEIC, which this picker does not convert.
const IMAGE_TYPES =
  Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png']

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickFile([types.pdf, ...IMAGE_TYPES]),
  pickImageFile: () => pickFile(IMAGE_TYPES),
}

async function pickFile(allowedTypes: string[]): Promise<PickResult> {
  try {
    const [selection] = await pick({ type: allowedTypes })
    // Access to an Android content:// URI ends with the activity, and a draft must outlive it.
    const [copy] = await keepLocalCopy({
      files: [{ uri: selection.uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
      return { status: 'error' }
    }
    const file = await storePickedFile({
      uri: copy.localUri,
      name: selection.name ?? 'document',
      mimeType: selection.type ?? 'application/octet-stream',
      sizeBytes: selection.size,
    })
    return { status: 'picked', file }
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
    return { status: isCancelled ? 'cancelled' : 'error' }
  }
}
