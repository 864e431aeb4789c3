import { Dirs, FileSystem } from 'react-native-file-access'
import { v4 as generateUuid } from 'uuid'

import type { PickedFile } from '../PlatformServices'

// Picked and viewed files can hold health data. They share one directory that sign-out deletes.
const USER_FILES_DIRECTORY = `${Dirs.CacheDir}/user-files`

const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_'

const EXTENSIONS: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
}

/** Moves a picker's temporary file at `file.uri` into the user files directory. */
export async function storePickedFile(file: PickedFile): Promise<PickedFile> {
  try {
    const path = await createFilePath(file.mimeType)
    await FileSystem.mv(file.uri, path)
    return buildPickedFile(file, path)
  } catch (error) {
    // Sign-out would not find the file at its temporary location.
    await deleteUserFile(file.uri)
    throw error
  }
}

/** Returns `file` with `path` as its location. */
export function buildPickedFile(file: PickedFile, path: string): PickedFile {
  return { ...file, uri: toFileUri(path) }
}

/** Returns the URI of the new file. Other apps show `fileName`, so it gets its own directory. */
export async function writeUserFile(base64Content: string, fileName: string): Promise<string> {
  const directory = `${USER_FILES_DIRECTORY}/${generateUuid()}`
  await FileSystem.mkdir(directory)
  const path = `${directory}/${fileName}`
  await FileSystem.writeFile(path, base64Content, 'base64')
  return toFileUri(path)
}

export async function deleteUserFile(uri: string): Promise<void> {
  await FileSystem.unlink(toFilePath(uri))
}

export async function clearUserFiles(): Promise<void> {
  if (await FileSystem.exists(USER_FILES_DIRECTORY)) {
    await FileSystem.unlink(USER_FILES_DIRECTORY)
  }
  await deleteImagePickerCopies()
}

/**
 * On Android, the image picker makes a full-size copy of a library photo, with its metadata, and
 * does not report its path. A camera photo also stays there if the app ends while it is taken.
 */
export async function deleteImagePickerCopies(): Promise<void> {
  const names = await FileSystem.ls(Dirs.CacheDir)
  await Promise.all(
    names
      .filter((name) => name.startsWith(IMAGE_PICKER_FILE_PREFIX))
      .map((name) => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)),
  )
}

export async function ensureDirectory(path: string): Promise<void> {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path)
  }
}

async function createFilePath(mimeType: string): Promise<string> {
  await ensureDirectory(USER_FILES_DIRECTORY)
  return `${USER_FILES_DIRECTORY}/${generateUuid()}${EXTENSIONS[mimeType] ?? ''}`
}

function toFileUri(path: string): string {
  return encodeURI(`file://${path}`)
}

function toFilePath(uri: string): string {
  return decodeURI(uri).replace('file://', '')
}
