import type { TestServer } from '../test-server.js';

export function postCodeRequest(server: TestServer, email: string) {
  return server.anonymous.post('/auth/email-codes').send({ email });
}

export function getLatestCode(server: TestServer, email: string): string {
  const text = server.smtpSink.listEmails(email)[0]?.text ?? '';
  return /\d{6}/.exec(text)?.[0] ?? '';
}
