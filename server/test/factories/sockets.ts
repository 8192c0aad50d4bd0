import { io, type Socket } from 'socket.io-client';
import { afterAll, onTestFinished, vi } from 'vitest';

import { createApplication } from '../../src/application.js';
import { listenOnFreePort, type TestServer } from '../test-server.js';

const WAIT_OPTIONS = { timeout: 10_000, interval: 10 };

/** A client that records every event that it receives. It closes when the test ends. */
export class TestSocket {
  private readonly events: { name: string; payload: unknown }[] = [];

  constructor(readonly socket: Socket) {
    socket.onAny((name: string, payload: unknown) => {
      this.events.push({ name, payload });
    });
  }

  /** Emits an event and returns its acknowledgement. */
  request(name: string, payload?: unknown): Promise<unknown> {
    return this.socket.timeout(WAIT_OPTIONS.timeout).emitWithAck(name, payload);
  }

  listPayloads(name: string): unknown[] {
    return this.events
      .filter(event => event.name === name)
      .map(event => event.payload);
  }

  /** Waits until `count` events called `name` have arrived, and returns their payloads. */
  waitForEvents(name: string, count = 1): Promise<unknown[]> {
    return vi.waitUntil(() => {
      const payloads = this.listPayloads(name);
      return payloads.length >= count && payloads;
    }, WAIT_OPTIONS);
  }

  waitForDisconnect(): Promise<Socket.DisconnectReason> {
    return new Promise(resolve => this.socket.once('disconnect', resolve));
  }
}

/** Rejects with the handshake's error, whose `data` is a `SocketFailure`. */
export async function connectSocket(
  { url }: { url: string },
  { token }: { token: unknown },
): Promise<TestSocket> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  const testSocket = new TestSocket(socket);
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return testSocket;
}

/** Starts a second application on the database of `server`, until the test file ends. */
export async function startPeerServer(server: TestServer) {
  const app = await createApplication({
    config: server.config,
    clock: server.clock,
    googleKeySource: server.googleTokenIssuer,
  });
  afterAll(() => app.close());
  return { app, url: await listenOnFreePort(app) };
}
