import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../types/files';
import { convertPathToUri } from './fileUris';

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  deletePath,

  async moveFile(sourcePath, destinationPath) {
    if (sourcePath === destinationPath) {
      return;
    }
    if (!(await exists(sourcePath))) {
      throw new Error(`sourcePath ${sourcePath} does not exist`);
    }
    await mkdir(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
    // iOS refuses to move onto an existing file.
    await deletePath(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },

  async listDirectory(path) {
    return (await exists(path)) ? readdir(path) : [];
  },

  async getFileSize(path) {
    return (await exists(path)) ? (await stat(path)).size : null;
  },

  getFileUri: path => Promise.resolve(convertPathToUri(path)),

  appendFilePart(formData, fieldName, { path, mimeType }) {
    formData.append(fieldName, {
      uri: convertPathToUri(path),
      name: path.slice(path.lastIndexOf('/') + 1),
      type: mimeType,
    });
    return Promise.resolve();
  },
};
