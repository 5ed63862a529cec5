import type { ShareSheet } from '../../src/ports/externalApps';
import type { DocumentPicker } from '../../src/ports/files';
import { createFakeShareSheet } from '../fakes/fakeExternalApps';
import type { FakeFileSystem } from '../fakes/fakeFileSystem';

/** Shares a file by downloading it. */
export function createBrowserShareSheet(
  fileSystem: FakeFileSystem,
): ShareSheet {
  return {
    ...createFakeShareSheet(fileSystem),
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileSystem.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      return 'shared';
    },
  };
}

function chooseZipFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.zip';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserDocumentPicker(
  fileSystem: FakeFileSystem,
): DocumentPicker {
  return {
    async pickArchive() {
      const file = await chooseZipFile();
      if (!file) {
        return null;
      }
      const bytes = new Uint8Array(await file.arrayBuffer());
      return fileSystem.writeTemporaryFile('zip', bytes);
    },
  };
}
