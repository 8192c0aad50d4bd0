import {
  type Config,
  type Environment,
  parseConfig,
} from '../src/config/config.js';
import { DEV_DATABASE_URL } from './databases.js';
import { DEV_GOOGLE_CLIENT_ID } from './google-token-issuer.js';

/** Parses `environment` over defaults that need no set-up. */
export function parseDevConfig(environment: Environment): Config {
  const port = environment.PORT ?? '3000';
  return parseConfig({
    // The /dev routes sign anyone in, so the default is loopback only.
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${port}`,
    DATABASE_URL: DEV_DATABASE_URL,
    SIGNING_SECRET: 'development-secret-that-protects-nothing',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Hereabouts <sign-in@hereabouts.test>',
    GOOGLE_CLIENT_IDS: DEV_GOOGLE_CLIENT_ID,
    // Every preview and test client shares the loopback address.
    SIGN_IN_REQUESTS_PER_CLIENT: '10000',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
