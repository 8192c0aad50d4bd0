import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '../../src/common/clock.js';
import { ViewerTokens } from '../../src/common/viewer-tokens.js';
import { buildSquare } from '../factories/layers.js';
import { generateSegment } from '../factories/live.js';
import { generatePhoto, uploadFile } from '../factories/media.js';
import { buildFix, SAN_FRANCISCO } from '../factories/posts.js';
import { createTestUser, generateHandle } from '../factories/users.js';
import {
  type Field,
  resolveSchema,
  type Route,
  type Schema,
} from './api-operations.js';
import type { Scenario } from './scenario.js';

type ValueFactory = (scenario: Scenario, route: Route) => unknown;

/** The row that a path's `{id}` refers to. The first match counts. */
const PATH_RESOURCES: [RegExp, keyof Scenario['ids']][] = [
  [/^\/layers\/.*\/invitation/, 'peerLayer'],
  [/^\/layers/, 'layer'],
  [/^\/events/, 'event'],
  [/^\/posts/, 'post'],
  [/^\/places/, 'place'],
  [/^\/media/, 'media'],
  [/^\/live/, 'stream'],
  [/^\/me\/privacy-zones/, 'privacyZone'],
];

function getPathResourceId({ ids }: Scenario, { path }: Route): string {
  const match = PATH_RESOURCES.find(([pattern]) => pattern.test(path));
  return ids[match?.[1] ?? 'peer'];
}

async function getExportParameter({ user }: Scenario, name: string) {
  const response = await user.api.post('/me/export-links').expect(201);
  return new URL((response.body as { url: string }).url).searchParams.get(name);
}

function createViewerToken(scenario: Scenario, route: Route): string {
  return scenario.server.app
    .get(ViewerTokens)
    .createToken(getPathResourceId(scenario, route), scenario.user.id);
}

/** The fields for which a schema alone gives no value that a service accepts. */
const VALUE_FACTORIES: Record<string, ValueFactory> = {
  authorId: ({ ids }) => ids.user,
  bbox: () => '-122.5,37.7,-122.4,37.8',
  boundary: () => buildSquare(37, -123, 1),
  clusterKey: () => undefined,
  code: () => '123456',
  cursor: () => undefined,
  email: ({ peer }) => peer.email,
  endAt: ({ server }) => server.clock.getOffsetTime(2 * HOUR_MS).toISOString(),
  eventId: ({ ids }) => ids.event,
  expiresAtMs: scenario => getExportParameter(scenario, 'expiresAtMs'),
  file: (_scenario, { path }) =>
    path === '/media' ? generatePhoto() : generateSegment(),
  fix: ({ server }) => buildFix(server),
  handle: async ({ server }, { path }) =>
    path === '/me' ? generateHandle() : (await createTestUser(server)).handle,
  idToken: ({ server, peer }) =>
    server.googleTokenIssuer.issueToken(peer.email),
  lat: () => SAN_FRANCISCO.lat,
  layerId: ({ ids }) => ids.layer,
  layerIds: ({ ids }) => ids.layer,
  limit: () => 1,
  lng: () => SAN_FRANCISCO.lng,
  mediaId: async ({ user }) => (await uploadFile(user)).id,
  placeId: ({ ids }) => ids.place,
  postId: ({ ids }, { path }) =>
    path.startsWith('/events') ? ids.peerPost : ids.post,
  postIds: ({ ids }) => [ids.post],
  roomId: ({ ids }) => ids.event,
  roomType: () => 'event',
  senderId: ({ ids }) => ids.peer,
  sequenceNumber: (_scenario, { method }) => (method === 'GET' ? 0 : 1),
  sessionId: scenario => getExportParameter(scenario, 'sessionId'),
  signature: scenario => getExportParameter(scenario, 'signature'),
  targetId: ({ ids }) => ids.peerPost,
  targetType: () => 'post',
  token: (scenario, route) =>
    route.method === 'GET' ? createViewerToken(scenario, route) : 'fig',
  type: () => 'thematic',
  userId: ({ ids }) => ids.peer,
};

function buildSchemaValue(schema: Schema, scenario: Scenario): unknown {
  if (schema.enum) {
    return schema.enum[0];
  }
  if (schema.items) {
    return [buildSchemaValue(resolveSchema(schema.items), scenario)];
  }
  switch (schema.format ?? schema.type) {
    case 'uuid':
      return randomUUID();
    case 'date-time':
      return scenario.server.clock.now().toISOString();
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 0, 0);
    default:
      return 'fig';
  }
}

export async function buildValidValue(
  scenario: Scenario,
  route: Route,
  field: Field,
): Promise<unknown> {
  if (field.name === 'id' && field.location === 'path') {
    return getPathResourceId(scenario, route);
  }
  const buildValue = VALUE_FACTORIES[field.name];
  return await (buildValue
    ? buildValue(scenario, route)
    : buildSchemaValue(field.schema, scenario));
}
