import { expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { NotificationsService } from './notifications.service.js';

const server = await startTestServer();

it('stores one notification for a repeated follow', async () => {
  const actor = await createTestUser(server);
  const recipient = await createTestUser(server);
  const request = {
    type: 'follow' as const,
    actorId: actor.id,
    recipientIds: [recipient.id],
  };
  await server.app.get(NotificationsService).notify(request);
  await server.app.get(NotificationsService).notify(request);
  expect(
    await server.database.query
      .selectFrom('notifications')
      .selectAll()
      .execute(),
  ).toHaveLength(1);
});
