import { unlink } from '@dr.pogodin/react-native-fs';

import { fileSystem } from './fileSystem';

/** Maps each existing path to its size in bytes. */
const mockEntries = new Map<string, number>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async (path: string) => mockEntries.has(path),
  stat: async (path: string) => ({ size: mockEntries.get(path) }),
  mkdir: async (path: string) => mockEntries.set(path, 0),
  unlink: jest.fn(async (path: string) => {
    if (!mockEntries.delete(path)) {
      throw new Error('ENOENT');
    }
  }),
  moveFile: async (source: string, destination: string) => {
    if (mockEntries.has(destination)) {
      throw new Error('EEXIST');
    }
    mockEntries.set(destination, mockEntries.get(source) ?? 0);
    mockEntries.delete(source);
  },
}));

beforeEach(() => mockEntries.clear());

test('moveFile creates the parent directory', async () => {
  mockEntries.set('/tmp/a.jpg', 5);
  await fileSystem.moveFile('/tmp/a.jpg', '/drafts/1/a.jpg');
  expect(mockEntries.has('/drafts/1')).toBe(true);
});

test('moveFile replaces an existing file', async () => {
  mockEntries.set('/tmp/a.jpg', 5).set('/drafts/a.jpg', 9);
  await fileSystem.moveFile('/tmp/a.jpg', '/drafts/a.jpg');
  expect(await fileSystem.getFileSize('/drafts/a.jpg')).toBe(5);
});

test('moveFile keeps the destination when the source is missing', async () => {
  mockEntries.set('/drafts/a.jpg', 9);
  await expect(
    fileSystem.moveFile('/tmp/a.jpg', '/drafts/a.jpg'),
  ).rejects.toThrow('does not exist');
  expect(mockEntries.has('/drafts/a.jpg')).toBe(true);
});

test('deletePath accepts a missing path', async () => {
  await expect(fileSystem.deletePath('/missing')).resolves.toBeUndefined();
});

test('deletePath rejects when the file remains', async () => {
  mockEntries.set('/locked', 1);
  jest.mocked(unlink).mockRejectedValueOnce(new Error('EACCES'));
  await expect(fileSystem.deletePath('/locked')).rejects.toThrow('EACCES');
});

test('a missing directory lists as empty', async () => {
  expect(await fileSystem.listDirectory('/missing')).toEqual([]);
});

test('a missing file has no size', async () => {
  expect(await fileSystem.getFileSize('/missing')).toBeNull();
});

test('a file part carries a URI, a name and a type', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();
  await fileSystem.appendFilePart(formData, 'file', {
    path: '/drafts/a.jpg',
    mimeType: 'image/jpeg',
  });
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///drafts/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
