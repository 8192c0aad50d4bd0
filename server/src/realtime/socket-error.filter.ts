import {
  type ArgumentsHost,
  Catch,
  Logger,
  type WsExceptionFilter,
} from '@nestjs/common';

import { toApiError } from '../errors/to-api-error.js';
import type { SocketFailure } from './socket.js';

type Acknowledge = (failure: SocketFailure) => void;

const logger = new Logger('Socket');

export function toSocketFailure(error: unknown): SocketFailure {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    logger.error(apiError);
  }
  return { ok: false, ...apiError.toBody() };
}

/** Answers through the callback among an event's arguments, if the client passed one. */
export function acknowledgeError(eventArguments: unknown[], error: unknown) {
  const failure = toSocketFailure(error);
  const acknowledge = eventArguments.find(
    (argument): argument is Acknowledge => typeof argument === 'function',
  );
  acknowledge?.(failure);
}

@Catch()
export class SocketErrorFilter implements WsExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    acknowledgeError(host.getArgs(), error);
  }
}
