import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../ports/dependencies';
import type { PhotoSource } from '../ports/photos';
import {
  importPickedPhotos,
  type PhotoImportFailure,
} from '../services/photoImport';
import { useAppDispatch } from '../store/hooks';
import { discardUnsavedPhotos } from '../store/thunks/recordThunks';

export interface PhotoImport {
  /** Returns the file names of the photos that could be stored. Never rejects. */
  importPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  isImporting: boolean;
  failure: PhotoImportFailure | null;
}

/** Adds photos to a draft. When the editor closes, those that no record refers to are removed. */
export function usePhotoImport(): PhotoImport {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<PhotoImportFailure | null>(null);
  const imports = useRef<Promise<string[]>[]>([]);

  useEffect(() => {
    const startedImports = imports.current;
    return () => {
      startedImports.forEach(async fileNames =>
        dispatch(discardUnsavedPhotos(await fileNames)),
      );
    };
  }, [dispatch]);

  async function runImport(
    source: PhotoSource,
    maxCount: number,
  ): Promise<string[]> {
    setIsImporting(true);
    const result = await importPickedPhotos(dependencies, source, maxCount);
    setIsImporting(false);
    setFailure(result.failure);
    return result.fileNames;
  }

  function importPhotos(
    source: PhotoSource,
    maxCount: number,
  ): Promise<string[]> {
    const fileNames = runImport(source, maxCount);
    imports.current.push(fileNames);
    return fileNames;
  }

  return { importPhotos, isImporting, failure };
}
