import { describe, expect, it } from 'vitest';

import { getLatestCode, postCodeRequest } from '../factories/email-codes.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';

const { server, primary, smtpProxy } = await createTestDeployment();
await primary.start();

function redeemLatestCode(email: string) {
  const code = getLatestCode(server, email);
  return server.anonymous.post('/auth/sessions').send({ email, code });
}

describe('an SMTP outage', () => {
  it('fails a code request with email_delivery_failed', async () => {
    const { email } = await createTestUser(server);
    const response = await smtpProxy.runOutage(() =>
      postCodeRequest(server, email),
    );
    expect(response.body).toMatchObject({ code: 'email_delivery_failed' });
  });

  it('leaves the delivered code valid', async () => {
    const { email } = await createTestUser(server);
    await postCodeRequest(server, email).expect(204);
    await smtpProxy.runOutage(() => postCodeRequest(server, email));
    expect((await redeemLatestCode(email)).status).toBe(201);
  });

  it('is followed by exactly one email for the next request', async () => {
    const { email } = await createTestUser(server);
    await smtpProxy.runOutage(() => postCodeRequest(server, email));
    await postCodeRequest(server, email).expect(204);
    expect(server.smtpSink.listEmails(email)).toHaveLength(1);
  });
});
