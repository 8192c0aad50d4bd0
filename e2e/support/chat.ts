import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';

import { createAccount, type Account } from './api';
import { joinEvent, type TestEvent } from './events';

/** The server accepts this many messages from one user in a burst. */
const MAX_BURST_LENGTH = 10;

export function getChatLink(event: TestEvent): string {
  return `${event.link}/chat`;
}

/** Emits each payload over a socket of `account`, and throws at the first refusal. */
export async function emitAs(
  account: Account,
  eventName: string,
  payloads: object[],
): Promise<void> {
  const socket = io(process.env.E2E_API_URL, {
    auth: { token: account.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const payload of payloads) {
      const result = (await socket.emitWithAck(eventName, payload)) as {
        ok: boolean;
      };
      if (!result.ok) {
        throw new Error(`${eventName} was refused: ${JSON.stringify(result)}`);
      }
    }
  } finally {
    socket.close();
  }
}

/** Resolves to the ids of the messages. */
export async function sendMessages(
  account: Account,
  event: { id: string },
  texts: string[],
): Promise<string[]> {
  const room = { roomType: 'event', roomId: event.id };
  const requests = texts.map(text => ({ ...room, id: randomUUID(), text }));
  await emitAs(account, 'chat:send', requests);
  return requests.map(request => request.id);
}

/** Sends any number of messages in order, from as many new attendees as the rate limit needs. */
export async function sendMessagesFromAttendees(
  event: { id: string },
  texts: string[],
): Promise<void> {
  for (let start = 0; start < texts.length; start += MAX_BURST_LENGTH) {
    const attendee = await createAccount();
    await joinEvent(attendee, event);
    await sendMessages(
      attendee,
      event,
      texts.slice(start, start + MAX_BURST_LENGTH),
    );
  }
}

export function getMessage(page: Page, text: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
