import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { getLatestCode, postCodeRequest } from '../factories/email-codes.js';
import { getResponseStatus } from '../factories/media.js';
import { publishPost, SAN_FRANCISCO } from '../factories/posts.js';
import { connectSocket } from '../factories/sockets.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';
import { runStorageOutage } from './inject-faults.js';

const { server, primary, databaseProxy, smtpProxy } =
  await createTestDeployment({ LOG_LEVEL: 'debug' });
await primary.start();

/** Returns the whole log, up to a last request that marks its end. */
async function readLog(): Promise<string> {
  const offset = primary.process.stdout.length;
  await server.anonymous.get('/health');
  await vi.waitUntil(() => primary.process.stdout.includes('/health', offset), {
    timeout: 20_000,
  });
  return primary.process.stdout + primary.process.stderr;
}

/** Routes mail to a server that quotes the address in its refusal, as real ones do. */
async function rejectRecipients(): Promise<void> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => {
      callback(new Error(`<${address}>: User unknown`));
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  smtpProxy.targetUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  onTestFinished(() => {
    smtpProxy.targetUrl = server.config.SMTP_URL;
    smtpServer.close();
  });
}

describe('the log', () => {
  it('holds no address, code or token of a sign-in', async () => {
    const { email } = await createTestUser(server);
    await postCodeRequest(server, email).expect(204);
    const code = getLatestCode(server, email);
    const { body } = await server.anonymous
      .post('/auth/sessions')
      .send({ email, code })
      .expect(201);
    await connectSocket(server, body);
    const log = await readLog();
    expect(log).not.toContain(email);
    expect(log).not.toContain(body.token);
    expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  });

  it('holds no address that the SMTP server rejected', async () => {
    const { email } = await createTestUser(server);
    await rejectRecipients();
    await postCodeRequest(server, email);
    const log = await readLog();
    expect(log).toContain('email_delivery_failed');
    expect(log).not.toContain(email);
  });

  it('holds no token or coordinate of a failed request', async () => {
    const { api, token } = await createTestUser(server);
    await databaseProxy.runOutage(() =>
      api.get('/places/reverse').query(SAN_FRANCISCO).expect(503),
    );
    const log = await readLog();
    expect(log).not.toContain(token);
    expect(log).not.toContain(String(SAN_FRANCISCO.lng));
  });

  it('holds no signature of a failed download', async () => {
    const { mediaUrl } = await publishPost(
      server,
      await createTestUser(server),
      { visibility: 'private' },
    );
    await runStorageOutage(server, () => getResponseStatus(mediaUrl));
    const log = await readLog();
    expect(log).toContain('storage_unavailable');
    expect(log).not.toContain(new URL(mediaUrl).searchParams.get('token'));
  });
});
