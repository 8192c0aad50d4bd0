import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server } from 'socket.io';

import {
  createRealtimeConnection,
  type RealtimeConnection,
} from './RealtimeClient';

let server: Server;
let apiUrl: string;
let connection: RealtimeConnection;

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  server = new Server(httpServer);
  server.use((socket, next) =>
    next(
      socket.handshake.auth.token === 'valid'
        ? undefined
        : new Error('Refused'),
    ),
  );
  // Acknowledges with the payload, so that each test chooses the answer.
  server.on('connection', socket =>
    socket.on('echo', (payload, acknowledge) => acknowledge(payload)),
  );
  await once(httpServer, 'listening');
  apiUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
});

afterEach(async () => {
  connection.disconnect();
  await server.close();
});

async function openConnection() {
  connection = createRealtimeConnection(apiUrl, 'valid', jest.fn());
  connection.connect();
  await new Promise(resolve => connection.subscribe('connect', resolve));
}

test('resolves to the acknowledgement of an event', async () => {
  await openConnection();
  await expect(connection.emit('echo', { ok: true })).resolves.toEqual({
    ok: true,
  });
});

test('rejects a refused event with its code and delay', async () => {
  await openConnection();
  const refusal = {
    code: 'rate_limited',
    message: 'Too many',
    retryAfterSec: 5,
  };
  await expect(
    connection.emit('echo', { ok: false, ...refusal }),
  ).rejects.toMatchObject(refusal);
});

test('rejects an event while disconnected instead of buffering it', async () => {
  connection = createRealtimeConnection(apiUrl, 'valid', jest.fn());
  await expect(connection.emit('echo', {})).rejects.toMatchObject({
    code: 'network',
  });
});

test('reports a refused handshake', async () => {
  await new Promise<void>(resolve => {
    connection = createRealtimeConnection(apiUrl, 'revoked', resolve);
    connection.connect();
  });
  expect(connection.isConnected()).toBe(false);
});
