import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

export interface Session {
  id: string;
  userId: string;
  hasHandle: boolean;
  isEditor: boolean;
}

export interface SessionRequest extends Request {
  session?: Session;
}

function getSession(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<SessionRequest>();
  if (!session) {
    throw new Error('request.session is undefined on a public route');
  }
  return session;
}

export const CurrentSession = createParamDecorator((_data: unknown, context) =>
  getSession(context),
);

/** The id of the signed-in user. */
export const ViewerId = createParamDecorator(
  (_data: unknown, context) => getSession(context).userId,
);
