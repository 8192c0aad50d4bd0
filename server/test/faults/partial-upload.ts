import { readdir } from 'node:fs/promises';
import { type IncomingMessage, request as createRequest } from 'node:http';

import { vi } from 'vitest';

import type { TestUser } from '../factories/users.js';

export async function listUploadDirectories(
  temporaryDirectory: string,
): Promise<string[]> {
  const names = await readdir(temporaryDirectory);
  return names.filter(name => name.startsWith('hereabouts-media-'));
}

/** Sends half of an upload, and returns once the server is receiving it. */
export async function startPartialUpload(
  environment: { PUBLIC_URL: string; TMPDIR: string },
  user: TestUser,
  file: Buffer,
) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'upload.bin');
  const encodedForm = new Response(form);
  const headers = Object.fromEntries(encodedForm.headers);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const splitOffset = Math.floor(body.length / 2);

  const request = createRequest(`${environment.PUBLIC_URL}/media`, {
    method: 'POST',
    agent: false,
    headers: { ...headers, authorization: `Bearer ${user.token}` },
  });
  const outcome = new Promise<IncomingMessage | Error>(resolve => {
    request.on('response', response => {
      resolve(response.resume());
    });
    request.on('error', resolve);
  });
  request.write(body.subarray(0, splitOffset));
  await vi.waitUntil(
    async () => (await listUploadDirectories(environment.TMPDIR)).length > 0,
    { timeout: 30_000 },
  );
  return { outcome, sendRest: () => request.end(body.subarray(splitOffset)) };
}
