export interface LocalFile {
  /** An absolute path, without a `file://` scheme. */
  path: string;
  mimeType: string;
}

/** Every path is absolute. Persist paths relative to `documentDirectory`, which iOS moves on update. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates the parent directories of `destinationPath` and replaces an existing file. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves to the entry names, or to an empty list for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to the size in bytes, or to null for a missing file. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves to a URI that `Image` and the players can load. */
  getFileUri(path: string): Promise<string>;
  /** Adds the file to a multipart body. */
  appendFilePart(
    formData: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void>;
}
