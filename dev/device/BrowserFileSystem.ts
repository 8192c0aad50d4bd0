import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileSystem, LocalFile } from '../../src/platform/types/files';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  isPathWithin,
  listEntryNames,
} from '../fakes/FakeFileSystem';

/** Keeps files in IndexedDB, so that they survive a reload. */
export class BrowserFileSystem implements FileSystem {
  readonly documentDirectory = DOCUMENT_DIRECTORY;
  readonly cacheDirectory = CACHE_DIRECTORY;
  private readonly store = createStore('hereabouts-preview-files', 'files');

  listFilePaths(): Promise<string[]> {
    return keys<string>(this.store);
  }

  async createTemporaryFile(
    content: Blob,
    extension: string,
  ): Promise<LocalFile> {
    const path = `${this.cacheDirectory}/${crypto.randomUUID()}.${extension}`;
    await set(path, content, this.store);
    return { path, mimeType: content.type };
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await set(destinationPath, await this.readFile(sourcePath), this.store);
    if (destinationPath !== sourcePath) {
      await del(sourcePath, this.store);
    }
  }

  async deletePath(path: string): Promise<void> {
    const filePaths = await this.listFilePaths();
    await delMany(
      filePaths.filter(filePath => isPathWithin(filePath, path)),
      this.store,
    );
  }

  async listDirectory(path: string): Promise<string[]> {
    return listEntryNames(await this.listFilePaths(), path);
  }

  async getFileSize(path: string): Promise<number | null> {
    return (await get<Blob>(path, this.store))?.size ?? null;
  }

  /** As on a phone, a missing file yields a URI that fails to load. */
  async getFileUri(path: string): Promise<string> {
    return URL.createObjectURL(
      (await get<Blob>(path, this.store)) ?? new Blob(),
    );
  }

  async appendFilePart(
    formData: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void> {
    const content = await this.readFile(file.path);
    const fileName = file.path.slice(file.path.lastIndexOf('/') + 1);
    formData.append(
      fieldName,
      new File([content], fileName, { type: file.mimeType }),
    );
  }

  private async readFile(path: string): Promise<Blob> {
    const content = await get<Blob>(path, this.store);
    if (!content) {
      throw new Error(`No file exists at ${path}`);
    }
    return content;
  }
}
