import type { FileSystem, LocalFile } from '../../src/platform/types/files';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

export function isPathWithin(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** Returns the names of the direct children of `directoryPath`, given every file path. */
export function listEntryNames(
  filePaths: string[],
  directoryPath: string,
): string[] {
  const prefix = `${directoryPath}/`;
  const names = filePaths
    .filter(path => path.startsWith(prefix))
    .map(path => path.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(names)];
}

/** An in-memory file system whose files have a size and no content. */
export class FakeFileSystem implements FileSystem {
  readonly documentDirectory = DOCUMENT_DIRECTORY;
  readonly cacheDirectory = CACHE_DIRECTORY;
  private readonly sizesByPath = new Map<string, number>();
  private temporaryFileCount = 0;

  get filePaths(): string[] {
    return [...this.sizesByPath.keys()];
  }

  writeFile(path: string, sizeBytes = 1024): void {
    this.sizesByPath.set(path, sizeBytes);
  }

  createTemporaryFile(
    extension: string,
    mimeType: string,
    sizeBytes?: number,
  ): LocalFile {
    this.temporaryFileCount += 1;
    const path = `${this.cacheDirectory}/capture-${this.temporaryFileCount}.${extension}`;
    this.writeFile(path, sizeBytes);
    return { path, mimeType };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const sizeBytes = await this.requireFileSize(sourcePath);
    this.sizesByPath.delete(sourcePath);
    this.sizesByPath.set(destinationPath, sizeBytes);
  }

  deletePath(path: string): Promise<void> {
    this.filePaths
      .filter(filePath => isPathWithin(filePath, path))
      .forEach(filePath => this.sizesByPath.delete(filePath));
    return Promise.resolve();
  }

  listDirectory(path: string): Promise<string[]> {
    return Promise.resolve(listEntryNames(this.filePaths, path));
  }

  getFileSize(path: string): Promise<number | null> {
    return Promise.resolve(this.sizesByPath.get(path) ?? null);
  }

  getFileUri(path: string): Promise<string> {
    return Promise.resolve(`file://${path}`);
  }

  /** The part's value is the file's path. */
  async appendFilePart(
    formData: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void> {
    await this.requireFileSize(file.path);
    formData.append(fieldName, file.path);
  }

  private async requireFileSize(path: string): Promise<number> {
    const sizeBytes = await this.getFileSize(path);
    if (sizeBytes === null) {
      throw new Error(`No file exists at ${path}`);
    }
    return sizeBytes;
  }
}
