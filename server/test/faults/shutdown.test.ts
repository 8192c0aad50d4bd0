import { beforeEach, describe, expect, it } from 'vitest';

import { generateVideo } from '../factories/media.js';
import { connectSocket } from '../factories/sockets.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';
import { startPartialUpload } from './partial-upload.js';

const { server, primary, environment } = await createTestDeployment();

beforeEach(() => primary.start());

function isAcceptingRequests(): Promise<boolean> {
  return server.anonymous.get('/health').then(
    response => response.ok,
    () => false,
  );
}

describe('SIGTERM', () => {
  it('finishes a video upload in flight before the process exits', async () => {
    const user = await createTestUser(server);
    const video = await generateVideo();
    const upload = await startPartialUpload(environment, user, video);
    const exit = primary.process.stop('SIGTERM');
    await expect.poll(isAcceptingRequests).toBe(false);
    upload.sendRest();
    await exit;
    expect(await upload.outcome).toMatchObject({ statusCode: 201 });
  });

  it('closes sockets in a way that makes their clients reconnect', async () => {
    const socket = await connectSocket(server, await createTestUser(server));
    const disconnect = socket.waitForDisconnect();
    await primary.process.stop('SIGTERM');
    expect(await disconnect).toBe('transport close');
  });
});
