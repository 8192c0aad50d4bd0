import { z } from 'zod';

import { StartupError } from '../errors/startup-error.js';

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform(text =>
    text
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  );

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url).origin),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.min(4).default(20),
  SIGNING_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  GOOGLE_CLIENT_IDS: commaSeparatedListSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: countSchema.default(300),
  SIGN_IN_REQUESTS_PER_CLIENT: countSchema.default(30),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  MEDIA_DIRECTORY: z.string().default('storage'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  IOS_APP_IDS: commaSeparatedListSchema,
  ANDROID_PACKAGE_NAME: z.string().default('app.hereabouts'),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema,
});

export type Config = z.output<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('Config');

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  // `NAME=` in an environment file means "not set".
  const definedEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Invalid environment. ${problems.join('; ')}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For operator commands, which need no other setting. */
export function parseDatabaseUrl(environment: Environment): string {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
