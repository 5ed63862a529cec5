import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createChunkedStorage } from '../../src/services/chunkedStorage';

const LARGE_TEXT = `a${'😀'.repeat(400_000)}${'あ'.repeat(800_000)}`;

async function storeText(text: string) {
  const storage = createFakeStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.setItem('salons', text);
  return { chunkedStorage, values: storage.values };
}

test('a value above Android’s read limit is read back whole', async () => {
  const { chunkedStorage } = await storeText(LARGE_TEXT);
  expect(await chunkedStorage.getItem('salons')).toBe(LARGE_TEXT);
});

test('no stored value exceeds 1 MB', async () => {
  const { values } = await storeText(LARGE_TEXT);
  const byteCounts = [...values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
});

test('no chunk ends inside a surrogate pair', async () => {
  const { values } = await storeText(LARGE_TEXT);
  expect([...values.values()].every(value => value.isWellFormed())).toBe(true);
});

test('a shorter value replaces a longer one', async () => {
  const { chunkedStorage } = await storeText(LARGE_TEXT);
  await chunkedStorage.setItem('salons', 'short');
  expect(await chunkedStorage.getItem('salons')).toBe('short');
});

test('a missing chunk rejects the read', async () => {
  const { chunkedStorage, values } = await storeText(LARGE_TEXT);
  values.delete('salons:1');
  await expect(chunkedStorage.getItem('salons')).rejects.toThrow(
    'salons lacks one of its',
  );
});
