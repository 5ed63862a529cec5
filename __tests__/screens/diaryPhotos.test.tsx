import { screen, waitFor } from '@testing-library/react-native';

import {
  getFileNames,
  openNewEntry,
  openSavedEntry,
  readStoredEntries,
} from '../support/diaryActions';
import {
  closeApp,
  launchApp,
  relaunchApp,
  type TestPhone,
} from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function readStoredPhotoNames(phone: TestPhone) {
  return (await readStoredEntries(phone)).flatMap(entry => entry.photoUris);
}

async function discardDraft() {
  await pressButton('Close');
  await pressButton('Discard');
}

/** Stands in for a call during which the process is terminated. */
function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

describe('adding photos', () => {
  test('a photo is resized to 1600 px at quality 0.8', async () => {
    const phone = await openNewEntry();
    await pressButton('Camera');
    expect(phone.imageResizer.receivedOptions).toEqual([
      { maxEdgePixels: 1600, quality: 0.8 },
    ]);
  });

  test('a saved entry’s photos are the only files left', async () => {
    const phone = await openNewEntry();
    await pressButton('Camera');
    await pressButton('Library');
    await pressButton('Save');
    await relaunchApp(phone);
    expect(getFileNames(phone)).toHaveLength(2);
    expect(await readStoredPhotoNames(phone)).toEqual(getFileNames(phone));
  });

  test('an entry takes at most four photos', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    phone.photoPicker.pickCount = 9;
    await pressButton('Library');
    expect(screen.getByText('Photos (4 of 4)')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Camera|Library)$/)).toBeNull();
  });

  test('a cancelled picker leaves the draft unedited', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    phone.photoPicker.pickCount = 0;
    await pressButton('Library');
    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  test.each([
    ['camera', 'Camera'],
    ['photos', 'Library'],
  ] as const)(
    'a denied %s permission links to the settings',
    async (permission, buttonName) => {
      const phone = await openNewEntry();
      phone.permissions.denied.add(permission);
      await pressButton(buttonName);
      await pressButton('Open settings');
      expect(phone.permissions.openSettingsCount).toBe(1);
    },
  );
});

describe('file clean-up', () => {
  test('saving without a photo removes its file', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg', 'b.jpg'] });
    await pressButton('Remove photo 1');
    await pressButton('Save');
    expect(getFileNames(phone)).toEqual(['b.jpg']);
  });

  test('a photo added and removed in one draft leaves no file', async () => {
    const phone = await openSavedEntry();
    await pressButton('Camera');
    await pressButton('Remove photo 1');
    await pressButton('Save');
    await waitFor(() => expect(getFileNames(phone)).toEqual([]));
  });

  test('discarding a draft removes the photos that it added', async () => {
    const phone = await openNewEntry();
    await pressButton('Camera');
    await discardDraft();
    await waitFor(() => expect(getFileNames(phone)).toEqual([]));
  });

  test('discarding an edit keeps the photos that it removed', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    await pressButton('Remove photo 1');
    await discardDraft();
    await relaunchApp(phone);
    expect(getFileNames(phone)).toEqual(['a.jpg']);
  });

  test('deleting an entry removes its photos', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg', 'b.jpg'] });
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(getFileNames(phone)).toEqual([]);
  });

  test('an entry whose photo file is missing can be deleted', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    phone.fileSystem.files.clear();
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(await readStoredEntries(phone)).toEqual([]);
  });
});

describe('faults', () => {
  test('a failed resize is reported and keeps the other photo', async () => {
    const phone = await openNewEntry();
    phone.photoPicker.pickCount = 2;
    jest
      .spyOn(phone.imageResizer, 'resizeToJpeg')
      .mockRejectedValueOnce(new Error('unsupported image format'));
    await pressButton('Library');
    expect(screen.getByText(/^Couldn’t add the photo/)).toBeOnTheScreen();
    expect(screen.getByText('Photos (1 of 4)')).toBeOnTheScreen();
  });

  test('a full disk during an import is reported and leaves no file', async () => {
    const phone = await openNewEntry();
    jest
      .spyOn(phone.fileSystem, 'moveFile')
      .mockRejectedValue(new Error('disk full'));
    await pressButton('Camera');
    expect(screen.getByText(/^Couldn’t add the photo/)).toBeOnTheScreen();
    expect(getFileNames(phone)).toEqual([]);
  });

  test('a failed save keeps the file of a removed photo', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await pressButton('Remove photo 1');
    await pressButton('Save');
    expect(getFileNames(phone)).toEqual(['a.jpg']);
  });

  test('a failed deletion is reported and keeps the photo', async () => {
    const phone = await openSavedEntry({ photoUris: ['a.jpg'] });
    jest
      .spyOn(phone.databases.records, 'removeMany')
      .mockRejectedValue(new Error('I/O error'));
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(screen.getByText(/^Couldn’t delete/)).toBeOnTheScreen();
    expect(getFileNames(phone)).toEqual(['a.jpg']);
  });
});

describe('termination between two writes', () => {
  async function openEntryWithReplacedPhoto() {
    const phone = await openSavedEntry({ photoUris: ['old.jpg'] });
    await pressButton('Remove photo 1');
    await pressButton('Camera');
    return phone;
  }

  /** Runs `action`, and relaunches the app before it has removed any file. */
  async function terminateDuring(
    phone: TestPhone,
    action: () => Promise<void>,
  ) {
    const removeSpy = jest
      .spyOn(phone.fileSystem, 'removePath')
      .mockImplementation(createPendingPromise);
    await action();
    await closeApp();
    removeSpy.mockRestore();
    await launchApp(phone);
  }

  test('before the record is written, the old photo remains', async () => {
    const phone = await openEntryWithReplacedPhoto();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockImplementationOnce(createPendingPromise);
    await terminateDuring(phone, () => pressButton('Save'));
    expect(await readStoredPhotoNames(phone)).toEqual(['old.jpg']);
    expect(getFileNames(phone)).toEqual(['old.jpg']);
  });

  test('after the record is written, the new photo remains', async () => {
    const phone = await openEntryWithReplacedPhoto();
    const [, newFileName] = getFileNames(phone);
    await terminateDuring(phone, () => pressButton('Save'));
    expect(await readStoredPhotoNames(phone)).toEqual([newFileName]);
    expect(getFileNames(phone)).toEqual([newFileName]);
  });

  test('after the record is deleted, no photo remains', async () => {
    const phone = await openSavedEntry({ photoUris: ['old.jpg'] });
    await pressButton('Delete entry');
    await terminateDuring(phone, () => pressButton('Delete'));
    expect(await readStoredEntries(phone)).toEqual([]);
    expect(getFileNames(phone)).toEqual([]);
  });
});
