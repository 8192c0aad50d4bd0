import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { IoAdapter } from '@nestjs/platform-socket.io';
import compression from 'compression';
import type { Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { SECOND_MS } from './common/clock.js';
import { LIMITS } from './config/limits.js';
import type { Dependencies } from './core.module.js';
import { PLAYLIST_CONTENT_TYPE } from './live/playback/playlist.js';
import {
  createNestLogger,
  createRequestLogger,
  createRootLogger,
} from './logging/logging.js';
import { SOCKET_ADAPTER_OPTIONS } from './realtime/socket-options.js';

/** Large enough for a Layer boundary with the maximum number of vertices. */
const MAX_JSON_BODY_SIZE = '1mb';

/**
 * The HTTP clients of iOS and Android keep cacheable responses on disk, where an account's data
 * would outlast its session. A route that may be cached sets its own header.
 */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** The default omits playlists. An hour's has 1,800 similar entries, and each viewer reloads it every 2 s. */
function isCompressible(request: Request, response: Response): boolean {
  return (
    response.get('Content-Type') === PLAYLIST_CONTENT_TYPE ||
    compression.filter(request, response)
  );
}

/** Builds the application that production, development and tests all run. */
export async function createApplication(
  dependencies: Dependencies,
  extraModules: DynamicModule[] = [],
): Promise<NestExpressApplication> {
  const { config } = dependencies;
  const logger = createRootLogger(config.LOG_LEVEL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies, extraModules),
    {
      logger: createNestLogger(logger),
      abortOnError: false,
      bodyParser: false,
      routeResolutionStrategy: 'specificity',
    },
  );
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(logger));
  // Link previews embed our images from other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(disableCaching);
  app.use(compression({ filter: isCompressible }));
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.getHttpServer().requestTimeout = LIMITS.uploadTimeoutSec * SECOND_MS;
  app.useWebSocketAdapter(new IoAdapter(app, SOCKET_ADAPTER_OPTIONS));
  return app;
}
