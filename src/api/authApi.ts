import { api } from './client';

export function requestEmailCode(email: string) {
  return api.post('/auth/email-codes', { body: { email } });
}

export function createEmailSession(email: string, code: string) {
  return api.post('/auth/sessions', { body: { email, code } });
}

export function createGoogleSession(idToken: string) {
  return api.post('/auth/google-sessions', { body: { idToken } });
}

export function revokeSession() {
  return api.delete('/auth/sessions/current');
}
