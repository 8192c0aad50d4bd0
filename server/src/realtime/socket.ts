import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { z } from 'zod';

import type { Session } from '../auth/session.js';
import { errorBodySchema } from '../errors/api-error.js';

type Events = DefaultEventsMap;
export type SessionSocket = Socket<Events, Events, Events, Session>;
export type SocketServer = Server<Events, Events, Events, Session>;

/** The acknowledgement of an event that succeeded. Extend it to return data. */
export const socketSuccessSchema = z
  .object({ ok: z.literal(true) })
  .meta({ id: 'SocketSuccess' });
export type SocketSuccess = z.infer<typeof socketSuccessSchema>;

export const socketFailureSchema = errorBodySchema
  .extend({ ok: z.literal(false) })
  .meta({ id: 'SocketFailure' });
export type SocketFailure = z.infer<typeof socketFailureSchema>;

/** The Socket.IO room of all of a user's sockets. */
export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
