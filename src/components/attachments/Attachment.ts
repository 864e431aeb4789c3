import type { PickedFile } from '../../platform/PlatformServices'

/** A file that a record on the server holds. `url` is the API path that serves it. */
export type StoredFile = { url: string; mimeType: string }

/** A picked file stays on the phone until its form is submitted. */
export type Attachment = PickedFile | StoredFile

export function isStoredFile(attachment: Attachment): attachment is StoredFile {
  return 'url' in attachment
}

export function isPdf(attachment: Attachment): boolean {
  return attachment.mimeType === 'application/pdf'
}

export function getAttachmentKey(attachment: Attachment): string {
  return isStoredFile(attachment) ? attachment.url : attachment.uri
}
