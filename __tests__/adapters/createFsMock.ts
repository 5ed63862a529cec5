/** Replaces react-native-fs, with the constants that it has on iOS. */
export function createFsMock() {
  return {
    DocumentDirectoryPath: '/app/Documents',
    TemporaryDirectoryPath: '/app/tmp/',
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    readdir: jest.fn(),
    unlink: jest.fn(),
  };
}
