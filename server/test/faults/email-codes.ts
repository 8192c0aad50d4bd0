import type { TestServer } from '../test-server.js';

export function requestCode(server: TestServer, email: string) {
  return server.anonymous.post('/auth/email-codes').send({ email });
}

export function getLatestCode(server: TestServer, email: string): string {
  const subject = server.smtpSink.listEmails(email)[0]?.subject ?? '';
  return /\d{6}/.exec(subject)?.[0] ?? '';
}
