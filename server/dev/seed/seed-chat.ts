import { randomUUID } from 'node:crypto';

import { ChatSendingService } from '../../src/chat/chat-sending.service.js';
import { MINUTE_MS } from '../../src/common/clock.js';
import type { TestHandle } from '../test-logins.js';
import { KITE_EVENT_ID } from './events/seeded-events.js';
import type { SeedContext } from './seed-context.js';

const KITE_MESSAGES: [minutesAgo: number, sender: TestHandle, text: string][] =
  [
    [
      1210,
      'highflyer',
      'The forecast says a steady westerly. Bring whatever flies!',
    ],
    [1209, 'highflyer', 'I’ll have spare line, tape and two kites to lend.'],
    [1204, 'farafield', 'First time in the city. Which bus gets me there?'],
    [1202, 'wallflower', 'The 21 stops one block north.'],
    [1201, 'farafield', 'Perfect, thank you 🙏'],
    [26, 'highflyer', 'We are on the east lawn, by the big eucalyptus.'],
    [22, 'figtree', 'Is there enough wind for a box kite?'],
    [21, 'highflyer', 'Plenty. It picked up an hour ago.'],
    [15, 'tidewalker', 'On my way with two spare reels'],
    [13, 'earlybird', 'Save me one please!'],
    [12, 'tidewalker', 'It has your name on it'],
    [4, 'wallflower', 'Going live from the lawn in five minutes'],
  ];

export async function seedChat({
  app,
  clock,
  userIds,
}: SeedContext): Promise<void> {
  const nowMs = clock.now().getTime();
  for (const [minutesAgo, sender, text] of KITE_MESSAGES) {
    clock.setTime(new Date(nowMs - minutesAgo * MINUTE_MS));
    await app
      .get(ChatSendingService)
      .sendMessage(
        { roomType: 'event', roomId: KITE_EVENT_ID, id: randomUUID(), text },
        userIds[sender],
      );
  }
}
