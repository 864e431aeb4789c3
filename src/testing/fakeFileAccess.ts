// Replaces react-native-file-access through jest.mock.
export const Dirs = { CacheDir: '/cache' }

export const FileSystem = {
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  mv: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}
