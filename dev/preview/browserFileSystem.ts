import * as idb from 'idb-keyval';

import {
  createFakeFileSystem,
  type FakeFileSystem,
} from '../fakes/fakeFileSystem';

const fileStore = idb.createStore('enaga-files', 'values');

/** Mirrors each change to IndexedDB, so that photos survive a reload. */
class PersistentFiles extends Map<string, Uint8Array> {
  async loadFiles(): Promise<this> {
    for (const [path, bytes] of await idb.entries<string, Uint8Array>(
      fileStore,
    )) {
      super.set(path, bytes);
    }
    return this;
  }

  override set(path: string, bytes: Uint8Array): this {
    idb.set(path, bytes, fileStore);
    return super.set(path, bytes);
  }

  override delete(path: string): boolean {
    idb.del(path, fileStore);
    return super.delete(path);
  }
}

export async function createBrowserFileSystem(
  isPersistent: boolean,
): Promise<FakeFileSystem> {
  const fileSystem = createFakeFileSystem(
    isPersistent ? await new PersistentFiles().loadFiles() : undefined,
  );
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    ...fileSystem,
    getUri(path) {
      const bytes = fileSystem.files.get(path) ?? new Uint8Array();
      const objectUrl =
        objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}
