import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker');

async function pickCachedCopy(text: string) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.create({ overwrite: true });
  await copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'My periods.csv', uri: copy.uri, lastModified: 0 }],
  });
  return { copy, pickedFile: await createFilePicker().pickFile() };
}

it('reports the original name and the size of the copy', async () => {
  const { pickedFile } = await pickCachedCopy('abc');

  expect(pickedFile).toMatchObject({ fileName: 'My periods.csv', byteCount: 3 });
});

it('reads from an offset before the previous read', async () => {
  const { pickedFile } = await pickCachedCopy('abcd');
  await pickedFile?.readBytes(3, 1);

  expect(new TextDecoder().decode(await pickedFile?.readBytes(1, 2))).toBe('bc');
});

it.each([
  [2, 1],
  [3, 0],
])('stops at the end of a 3-byte file when reading from offset %i', async (offset, byteCount) => {
  const { pickedFile } = await pickCachedCopy('abc');

  expect(await pickedFile?.readBytes(offset, 2)).toHaveLength(byteCount);
});

it('deletes the cached copy on close', async () => {
  const { copy, pickedFile } = await pickCachedCopy('abc');

  pickedFile?.close();

  expect(copy.exists).toBe(false);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});
