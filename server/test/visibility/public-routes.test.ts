import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildOpenApiDocument } from '../../src/openapi/openapi-document.js';
import { startTestServer } from '../test-server.js';

/** Adding a route here publishes it to the internet. */
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/email-codes',
  'POST /auth/sessions',
  'POST /auth/google-sessions',
  'GET /users/{id}/deletion-status',

  // A signature in the URL names the viewer.
  'GET /export',
  'GET /live/{id}/playlist.m3u8',
  'GET /live/{id}/segments/{sequenceNumber}.ts',
  'GET /media/{id}/{variant}',
];

const METHODS = ['get', 'head', 'post', 'put', 'patch', 'delete'] as const;

const server = await startTestServer();

describe('the routes of the OpenAPI document', () => {
  it('require a session, except for the public list', async () => {
    const { paths } = buildOpenApiDocument(server.app);
    const openRoutes: string[] = [];
    for (const [path, operations] of Object.entries(paths)) {
      const url = path.replaceAll(/\{\w+\}/g, randomUUID());
      for (const method of METHODS.filter(name => name in operations)) {
        const { status } = await server.anonymous[method](url);
        if (status !== 401) {
          openRoutes.push(`${method.toUpperCase()} ${path}`);
        }
      }
    }
    expect(openRoutes.toSorted()).toEqual(PUBLIC_ROUTES.toSorted());
  });
});
