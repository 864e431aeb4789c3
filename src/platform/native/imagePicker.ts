import {
  type ImageLibraryOptions,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker'

import type { ImagePicker, PickResult } from '../PlatformServices'
import { requestCameraPermission } from './cameraPermission'
import { deleteImagePickerCopies, storePickedFile } from './userFiles'

// A quality below 1 makes both platforms re-encode HEIC as JPEG. The size limit keeps a
// photographed document legible and well under the 10 MB upload limit.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2400,
  maxHeight: 2400,
  assetRepresentationMode: 'compatible',
} satisfies ImageLibraryOptions

export const imagePicker: ImagePicker = {
  async takePhoto() {
    // launchCamera does not report a denied permission: iOS shows a black viewfinder, Android a
    // generic error.
    if ((await requestCameraPermission()) === 'denied') {
      return { status: 'denied' }
    }
    return pickImage(() => launchCamera(PHOTO_OPTIONS))
  },
  pickPhoto: () => pickImage(() => launchImageLibrary(PHOTO_OPTIONS)),
}

async function pickImage(launchPicker: () => Promise<ImagePickerResponse>): Promise<PickResult> {
  try {
    return await toPickResult(await launchPicker())
  } catch {
    return { status: 'error' }
  } finally {
    // The next pick and sign-out repeat a failed deletion.
    await deleteImagePickerCopies().catch(() => undefined)
  }
}

async function toPickResult(response: ImagePickerResponse): Promise<PickResult> {
  if (response.didCancel) {
    return { status: 'cancelled' }
  }
  if (response.errorCode === 'permission' || response.errorCode === 'camera_unavailable') {
    return { status: 'denied' }
  }
  const asset = response.assets?.[0]
  if (!asset?.uri) {
    return { status: 'error' }
  }
  // A re-encoded photo is labelled image/jpg on iOS and keeps its HEIC name and type on Android.
  const isPng = asset.type === 'image/png'
  const baseName = asset.fileName?.replace(/\.\w+$/, '') ?? 'photo'
  const file = await storePickedFile({
    uri: asset.uri,
    name: `${baseName}.${isPng ? 'png' : 'jpg'}`,
    mimeType: isPng ? 'image/png' : 'image/jpeg',
    sizeBytes: asset.fileSize ?? null,
  })
  return { status: 'picked', file }
}
