import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { toApiError } from './to-api-error.js';

const server = await startTestServer();
const { api } = await createTestUser(server);

describe('an error response', () => {
  it('has a code for an unknown route', async () => {
    expect((await api.get('/unknown')).body.code).toBe('not_found');
  });

  it('has a code for malformed JSON', async () => {
    const response = await api.patch('/me').type('json').send('{"bio":');
    expect(response.body.code).toBe('invalid_request');
  });

  it('has a code for deeply nested JSON', async () => {
    const body = `{"bio":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    const response = await api.patch('/me').type('json').send(body);
    expect(response.body.code).toBe('invalid_request');
  });

  it('has a code for an oversized body', async () => {
    const response = await api.patch('/me').send({ bio: 'a'.repeat(2e6) });
    expect(response.body.code).toBe('payload_too_large');
  });

  it('names the invalid field and its value', async () => {
    const response = await api.patch('/me').send({ bio: 'a'.repeat(161) });
    expect(response.body.message).toBe(
      'bio: has 161 graphemes; the maximum is 160',
    );
  });

  it('hides the details of an unexpected error', () => {
    expect(toApiError(new Error('secret')).toBody()).toEqual({
      code: 'internal_error',
      message: 'Unexpected server error',
    });
  });
});
