import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import { writeZip } from './write-zip.js';

/** Starts an archive whose only entry never ends by itself. */
async function startArchive() {
  const content = new PassThrough();
  const destination = new PassThrough();
  const entry = { path: 'entry.txt', content };
  const completion = writeZip(Readable.from([entry]), destination);
  await once(destination, 'data');
  return { content, destination, completion };
}

describe('writeZip', () => {
  it('destroys the destination when an entry fails', async () => {
    const { content, destination, completion } = await startArchive();
    content.destroy(new Error('Read failed'));
    await expect(completion).rejects.toThrow('Read failed');
    expect(destination.destroyed).toBe(true);
  });

  it('destroys the open entry when the destination closes', async () => {
    const { content, destination, completion } = await startArchive();
    destination.destroy();
    await expect(completion).rejects.toThrow('Premature close');
    expect(content.destroyed).toBe(true);
  });
});
