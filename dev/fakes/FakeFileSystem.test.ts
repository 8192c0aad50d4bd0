import { FakeFileSystem } from './FakeFileSystem';

function createFileSystem(...filePaths) {
  const fileSystem = new FakeFileSystem();
  filePaths.forEach(path => fileSystem.writeFile(path));
  return fileSystem;
}

test('a directory lists each direct child once', async () => {
  const fileSystem = createFileSystem('/a/b/1', '/a/b/2', '/a/c', '/ab/d');
  expect(await fileSystem.listDirectory('/a')).toEqual(['b', 'c']);
});

test('deleting a directory keeps a sibling whose name has the same prefix', async () => {
  const fileSystem = createFileSystem('/a/b/1', '/ab/d');
  await fileSystem.deletePath('/a');
  expect(fileSystem.filePaths).toEqual(['/ab/d']);
});

test('moving a missing file fails', async () => {
  await expect(createFileSystem().moveFile('/a', '/b')).rejects.toThrow(
    'No file exists at /a',
  );
});
