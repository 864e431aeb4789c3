// Replaces react-native-file-access through jest.mock.
export const Dirs = { CacheDir: '/cache', DocumentDir: '/documents' }

export const FileSystem = {
  cp: jest.fn(),
  exists: jest.fn(async () => true),
  ls: jest.fn(async () => []),
  mkdir: jest.fn(),
  mv: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}
