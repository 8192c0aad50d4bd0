import type { IncomingMessage, ServerResponse } from 'node:http';

import type { LoggerService } from '@nestjs/common';
import { type Level, type Logger, pino, stdSerializers } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';

import type { Config } from '../config/config.js';

/** These NestJS classes log a line for each module and route, which buries a start-up error. */
const BOOTSTRAP_CONTEXTS = new Set([
  'InstanceLoader',
  'NestApplication',
  'NestFactory',
  'RouterExplorer',
  'RoutesResolver',
  'WebSocketsController',
]);

export function createRootLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: { err: stdSerializers.errWithCause },
    // PostgreSQL puts row values in these.
    redact: ['err.detail', 'err.cause.detail', 'err.where', 'err.cause.where'],
  });
}

/**
 * Logs each request by its route pattern. URLs and headers are left out: they hold
 * session tokens, signatures and users' coordinates.
 */
export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: IncomingMessage) => ({ method: request.method }),
      res: (response: ServerResponse) => ({
        route: (response.req as { route?: { path: string } }).route?.path,
        status: response.statusCode,
      }),
      err: stdSerializers.errWithCause,
    },
    // A response that fails after its headers were sent still has status 200.
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
  });
}

/** Routes the NestJS `Logger` to pino. */
export function createNestLogger(logger: Logger): LoggerService {
  const createMethod =
    (level: Level) =>
    (message: unknown, ...parameters: unknown[]) => {
      // NestJS passes the name of the logging class last.
      const context = parameters.at(-1);
      if (message instanceof Error) {
        logger[level]({ context, err: message }, message.message);
      } else {
        logger[level]({ context }, String(message));
      }
    };
  return {
    log: (message: unknown, ...parameters: unknown[]) => {
      const isBootstrap = BOOTSTRAP_CONTEXTS.has(String(parameters.at(-1)));
      createMethod(isBootstrap ? 'debug' : 'info')(message, ...parameters);
    },
    warn: createMethod('warn'),
    error: createMethod('error'),
    debug: createMethod('debug'),
  };
}
