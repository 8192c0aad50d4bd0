import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createChatMessage, createEventChat } from '../factories/chat.js';
import { connectSocket, type TestSocket } from '../factories/sockets.js';
import { startTestServer } from '../test-server.js';
import { SOCKET_EVENTS, type SocketEvent } from './api-operations.js';
import { mutateValue, texts } from './malformed-values.js';
import { resetRateLimits, ROUND_COUNT, sampleValues } from './sampling.js';

const INPUT_COUNT = 25 * ROUND_COUNT;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSAL_CODES = ['invalid_request', 'not_found', 'id_conflict'];
const INHERITED_EVENT_NAMES = ['error', 'message', 'constructor', '__proto__'];

const server = await startTestServer();
const { room, sender } = await createEventChat(server);
const message = await createChatMessage(server, room, sender);
const realIds = [room.roomId, sender.id, message.id];

// NestJS takes two empty attachments for one repeated attachment, and closes the socket.
const anyValues = fc.oneof(
  fc.anything({ maxDepth: 2 }),
  fc.uint8Array({ minLength: 1 }),
);

function buildValidPayload({ schema }: SocketEvent): object {
  const values = {
    ...room,
    id: randomUUID(),
    text: 'Hi',
    messageId: message.id,
  };
  const names = Object.keys(schema.properties);
  return Object.fromEntries(names.map(name => [name, values[name]]));
}

/** Returns each list of an event name and its arguments, with its acknowledgement. */
async function emitAll(emissions: unknown[][]) {
  const { socket } = await connectSocket(server, sender);
  const exchanges = [];
  for (const emission of emissions) {
    await resetRateLimits(server);
    const acknowledgement = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(...emission)
      .catch(error => ({ code: error.message }));
    exchanges.push({ emission, ...acknowledgement });
  }
  return exchanges;
}

describe.each(SOCKET_EVENTS)('$name', event => {
  const { name, schema } = event;

  // A failure here means that `buildValidPayload` needs a value for a new field.
  it('accepts the unmutated payload', async () => {
    expect(await emitAll([[name, buildValidPayload(event)]])).toMatchObject([
      { ok: true },
    ]);
  });

  it('accepts or refuses a payload with a mutated field', async () => {
    const mutations = mutateValue(
      name,
      schema,
      buildValidPayload(event),
      realIds,
    );
    const payloads = sampleValues(mutations, name, INPUT_COUNT);
    const exchanges = await emitAll(payloads.map(payload => [name, payload]));
    expect(
      exchanges.filter(({ ok, code }) => !ok && !REFUSAL_CODES.includes(code)),
    ).toEqual([]);
  });

  it('refuses any number of arbitrary arguments as invalid', async () => {
    const argumentLists = sampleValues(
      fc.array(anyValues, { maxLength: 3 }),
      name,
      INPUT_COUNT,
    );
    const exchanges = await emitAll(
      argumentLists.map(values => [name, ...values]),
    );
    expect(exchanges.filter(({ code }) => code !== 'invalid_request')).toEqual(
      [],
    );
  });
});

describe('a socket', () => {
  it('refuses any other event name as unknown', async () => {
    const names = sampleValues(
      fc.oneof(texts, fc.integer()),
      'names',
      INPUT_COUNT,
    );
    const exchanges = await emitAll(
      [...INHERITED_EVENT_NAMES, ...names].map(name => [name, room]),
    );
    expect(exchanges.filter(({ code }) => code !== 'not_found')).toEqual([]);
  });

  it('refuses an arbitrary token as unauthenticated', async () => {
    const codes = new Set();
    for (const token of sampleValues(
      fc.oneof(texts, fc.jsonValue()),
      'tokens',
      INPUT_COUNT,
    )) {
      const error = await connectSocket(server, { token }).catch(
        error => error,
      );
      codes.add(error.data?.code);
    }
    expect([...codes]).toEqual(['unauthenticated']);
  });
});

describe('a damaged Socket.IO packet', () => {
  const depth = 50_000;
  const validPacket = `27${JSON.stringify(['chat:join', room])}`;
  const HANDPICKED_PACKETS = [
    `27["chat:send",{"text":${'['.repeat(depth)}${']'.repeat(depth)}}]`,
    `27["chat:send",${'{"a":'.repeat(depth / 2)}1${'}'.repeat(depth / 2)}]`,
    '27[{"toString":1}]',
    '27["disconnect"]',
    '2/other,7["chat:join"]',
    '51-7["chat:send",{"_placeholder":true,"num":"splice"}]',
    '0{"token":',
    '37[]',
    Buffer.from([0, 255]),
  ];
  const damagedPackets = fc
    .tuple(fc.nat(validPacket.length), fc.nat(5), fc.string({ maxLength: 3 }))
    .map(
      ([offset, length, insertion]) =>
        validPacket.slice(0, offset) +
        insertion +
        validPacket.slice(offset + length),
    );

  /** Returns what the server sends until it closes the socket or answers a later valid event. */
  async function sendPacket(testSocket: TestSocket, packet: string | Buffer) {
    const { engine } = testSocket.socket.io;
    const answers = [];
    engine.on('data', data => answers.push(String(data)));
    engine.write(packet);
    await Promise.race([
      testSocket.waitForDisconnect(),
      testSocket.socket.emitWithAck('chat:send', null).catch(() => undefined),
    ]);
    return answers;
  }

  it('is refused or closes its socket, and causes no server error', async () => {
    const answers = [];
    for (const packet of [
      ...HANDPICKED_PACKETS,
      ...sampleValues(damagedPackets, 'packets', INPUT_COUNT),
    ]) {
      await resetRateLimits(server);
      answers.push(
        ...(await sendPacket(await connectSocket(server, sender), packet)),
      );
    }
    expect(answers.filter(answer => answer.includes('internal_error'))).toEqual(
      [],
    );
  });
});
