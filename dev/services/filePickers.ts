import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
  PickResult,
} from '../../src/platform/PlatformServices'
import type { PreviewDevice } from './previewDevice'

const IMAGE_TYPES = 'image/jpeg,image/png'

export function createImagePicker(device: PreviewDevice): ImagePicker {
  const pickImage = async (): Promise<PickResult> =>
    device.cameraPermission === 'denied' ? { status: 'denied' } : pickFile(IMAGE_TYPES)
  return { takePhoto: pickImage, pickPhoto: pickImage }
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickFile(`application/pdf,${IMAGE_TYPES}`),
  pickImageFile: () => pickFile(IMAGE_TYPES),
}

export async function createUploadBody({ uri, name }: PickedFile): Promise<FormData> {
  const response = await fetch(uri)
  const body = new FormData()
  body.append('file', await response.blob(), name)
  return body
}

/** Playwright answers the dialog through its `filechooser` event. */
function pickFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(toPickResult(input.files?.[0]))
    input.click()
  })
}

function toPickResult(file: File | undefined): PickResult {
  if (file === undefined) {
    return { status: 'cancelled' }
  }
  return {
    status: 'picked',
    file: {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
    },
  }
}
