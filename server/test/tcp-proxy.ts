import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { afterAll } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A loopback port that forwards to `targetUrl`, and that a test can make unavailable. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(socket => {
    this.forwardConnection(socket);
  });
  private isAvailable = true;

  constructor(public targetUrl: string) {}

  /** `targetUrl` with the address of the proxy. */
  get url(): string {
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href.replace(/\/$/, '');
  }

  /** Listens until the test file ends. */
  async start(): Promise<this> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    afterAll(() => {
      this.server.close();
      this.closeConnections();
    });
    return this;
  }

  /** Closes every connection, and resets new ones while `operation` runs. */
  async runOutage<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.isAvailable = false;
    this.closeConnections();
    try {
      return await operation();
    } finally {
      this.isAvailable = true;
    }
  }

  private closeConnections(): void {
    for (const socket of this.sockets) {
      socket.destroy();
    }
  }

  private forwardConnection(client: Socket): void {
    if (!this.isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const { hostname, port } = new URL(this.targetUrl);
    const target = connect(Number(port || DEFAULT_POSTGRESQL_PORT), hostname);
    this.pipeSocket(client, target);
    this.pipeSocket(target, client);
  }

  private pipeSocket(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
  }
}
