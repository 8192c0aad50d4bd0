import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import { ApiError } from '../errors/api-error.js';

export interface Session {
  id: string;
  userId: string;
  hasHandle: boolean;
  isEditor: boolean;
}

export interface SessionRequest extends Request {
  session?: Session;
}

export function assertHasHandle({ hasHandle }: Session): void {
  if (!hasHandle) {
    throw new ApiError('handle_required', 'Set a handle with PATCH /me');
  }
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
