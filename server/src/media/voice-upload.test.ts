import { describe, expect, it } from 'vitest';

import {
  downloadFile,
  generateVoice,
  sendFile,
  uploadFile,
  LOCATION_TAG,
} from '../../test/factories/media.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { LIMITS } from '../config/limits.js';

const server = await startTestServer();
const user = await createTestUser(server);
const voice = await generateVoice(4);

describe('POST /media with a voice note', () => {
  it('reports the duration', async () => {
    expect(await uploadFile(user, voice)).toMatchObject({
      kind: 'voice',
      durationSec: expect.closeTo(4, 0),
    });
  });

  it('has no thumbnail', async () => {
    expect((await uploadFile(user, voice)).thumbUrl).toBeNull();
  });

  it('computes a waveform that follows the loudness', async () => {
    const { waveform } = await uploadFile(user, voice);
    expect(Math.max(...waveform.slice(0, 24))).toBe(0);
    expect(Math.min(...waveform.slice(40, 60))).toBeGreaterThan(70);
  });

  it('removes the location', async () => {
    const { url } = await uploadFile(user, voice);
    expect((await downloadFile(url)).includes(LOCATION_TAG)).toBe(false);
  });

  it('accepts a recording that stopped just after three minutes', async () => {
    expect((await sendFile(user, await generateVoice(181.5))).status).toBe(201);
  });

  it('refuses a longer recording', async () => {
    const response = await sendFile(user, await generateVoice(190));
    expect(response.body.code).toBe('media_too_long');
  });

  it('refuses a file over the size limit', async () => {
    const response = await sendFile(
      user,
      Buffer.concat([voice], LIMITS.maxVoiceBytes + 1),
    );
    expect(response.body.code).toBe('media_too_large');
  });

  it('refuses a truncated recording', async () => {
    const response = await sendFile(user, voice.subarray(0, -2000));
    expect(response.body.code).toBe('media_corrupt');
  });
});
