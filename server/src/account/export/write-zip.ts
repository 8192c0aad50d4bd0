import { addAbortSignal, type Readable, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  for await (const { path, content } of entries) {
    // Nearly all of an export's bytes are media, which is already compressed.
    zipFile.addReadStream(content, path, { compress: false });
    // yazl neither reports nor destroys a failed input stream.
    await finished(addAbortSignal(signal, content));
  }
  zipFile.end();
}

/** Reads one entry at a time, as fast as `destination` accepts it. A failure on either side destroys both. */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
): Promise<void> {
  const zipFile = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;
  try {
    await Promise.all([
      addEntries(zipFile, entries, signal),
      pipeline(zipFile.outputStream, destination, { signal }),
    ]);
  } catch (error) {
    controller.abort();
    throw error;
  }
}
