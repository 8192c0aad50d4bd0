import { describe, expect, it } from 'vitest';

import { listItems } from '../../../test/factories/people.js';
import { createTestUser } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { LIMITS } from '../../config/limits.js';

const server = await startTestServer();
const PATH = '/me/privacy-zones';
const HOME = { name: 'Home', lat: 37.77, lng: -122.44, radiusM: 200 };

async function createZone() {
  const owner = await createTestUser(server);
  const { body } = await owner.api.post(PATH).send(HOME).expect(201);
  return { owner, zonePath: `${PATH}/${body.id}` };
}

describe('a privacy zone', () => {
  it('is listed for its owner only', async () => {
    const { owner } = await createZone();
    expect(await listItems(owner, PATH)).toMatchObject([HOME]);
    expect(await listItems(await createTestUser(server), PATH)).toEqual([]);
  });

  it('can be resized', async () => {
    const { owner, zonePath } = await createZone();
    await owner.api.put(zonePath).send({ ...HOME, radiusM: 900 });
    expect(await listItems(owner, PATH)).toMatchObject([{ radiusM: 900 }]);
  });

  it('can be deleted', async () => {
    const { owner, zonePath } = await createZone();
    await owner.api.delete(zonePath).expect(204);
    expect(await listItems(owner, PATH)).toEqual([]);
  });

  it('cannot be changed by another user', async () => {
    const { owner, zonePath } = await createZone();
    const stranger = await createTestUser(server);
    await stranger.api
      .put(zonePath)
      .send({ ...HOME, name: 'Changed' })
      .expect(404);
    expect(await listItems(owner, PATH)).toMatchObject([HOME]);
  });

  it('cannot be deleted by another user', async () => {
    const { owner, zonePath } = await createZone();
    const stranger = await createTestUser(server);
    await stranger.api.delete(zonePath);
    expect(await listItems(owner, PATH)).toMatchObject([HOME]);
  });

  it.each([{ name: ' ' }, { radiusM: 99 }, { radiusM: 5001 }])(
    'is refused with %j',
    async fields => {
      const owner = await createTestUser(server);
      const response = await owner.api.post(PATH).send({ ...HOME, ...fields });
      expect(response.body.code).toBe('invalid_request');
    },
  );

  it('is refused beyond the limit, under concurrent requests too', async () => {
    const { owner } = await createZone();
    const responses = await Promise.all(
      Array.from({ length: LIMITS.maxPrivacyZoneCount }, () =>
        owner.api.post(PATH).send(HOME),
      ),
    );
    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual([
      'privacy_zone_limit_reached',
    ]);
  });
});
