import { Dirs, FileSystem } from 'react-native-file-access'

import type { DraftFiles, PickedFile } from '../PlatformServices'
import { createTaskQueue } from '../createTaskQueue'
import { buildPickedFile, ensureDirectory } from './userFiles'

// AppDelegate.swift excludes this directory from backups.
const DRAFT_FILES_DIRECTORY = `${Dirs.DocumentDir}/draft-files`

const enqueueTask = createTaskQueue()

export const draftFiles: DraftFiles = {
  // A copy that could not be written is reported when its upload fails.
  setFiles: (files) => enqueueTask(() => replaceCopies(files)).catch(() => undefined),
  getCopy: (file) => buildPickedFile(file, getCopyPath(file)),
}

async function replaceCopies(files: readonly PickedFile[]): Promise<void> {
  await ensureDirectory(DRAFT_FILES_DIRECTORY)
  const storedNames = await FileSystem.ls(DRAFT_FILES_DIRECTORY)
  const requiredNames = files.map(getFileName)
  for (const name of storedNames) {
    if (!requiredNames.includes(name)) await FileSystem.unlink(`${DRAFT_FILES_DIRECTORY}/${name}`)
  }
  for (const file of files) {
    if (!storedNames.includes(getFileName(file))) await FileSystem.cp(file.uri, getCopyPath(file))
  }
}

/** Uses only the file's name, because iOS moves the app's directories when the app is updated. */
function getCopyPath(file: PickedFile): string {
  return `${DRAFT_FILES_DIRECTORY}/${getFileName(file)}`
}

function getFileName({ uri }: PickedFile): string {
  return uri.slice(uri.lastIndexOf('/') + 1)
}
