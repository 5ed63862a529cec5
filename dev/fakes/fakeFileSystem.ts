import type { FileSystem } from '../../src/ports/files';

export interface FakeFileSystem extends FileSystem {
  /** File contents by path. Directories are implied by the paths. */
  files: Map<string, Uint8Array>;
  /** Throws for a missing file. */
  readBytes(path: string): Uint8Array;
  /** Creates a file in the temporary directory and returns its path. */
  writeTemporaryFile(extension: string, bytes: Uint8Array): string;
}

export function createFakeFileSystem(
  files = new Map<string, Uint8Array>(),
): FakeFileSystem {
  const temporaryDirectory = '/temporary';
  let temporaryFileCount = 0;

  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`no such file: ${path}`);
    }
    return bytes;
  }

  function getDescendantPaths(directory: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  async function copyFile(
    sourcePath: string,
    destinationPath: string,
  ): Promise<void> {
    if (files.has(destinationPath)) {
      throw new Error(`destinationPath already exists: ${destinationPath}`);
    }
    files.set(destinationPath, readBytes(sourcePath));
  }

  return {
    files,
    readBytes,
    copyFile,
    documentDirectory: '/documents',
    temporaryDirectory,
    writeTemporaryFile(extension, bytes) {
      temporaryFileCount += 1;
      const path = `${temporaryDirectory}/${temporaryFileCount}.${extension}`;
      files.set(path, bytes);
      return path;
    },
    createDirectory: async () => undefined,
    async listDirectory(directory) {
      const names = getDescendantPaths(directory).map(path =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    getFileSize: async path => readBytes(path).length,
    readText: async path => new TextDecoder().decode(readBytes(path)),
    async writeText(path, text) {
      files.set(path, new TextEncoder().encode(text));
    },
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
    async removePath(path) {
      [path, ...getDescendantPaths(path)].forEach(filePath =>
        files.delete(filePath),
      );
    },
    getUri: path => `file://${path}`,
  };
}
