import { z } from 'zod';

import { emailSchema } from '../auth/auth.schemas.js';
import { parseDatabaseUrl } from '../config/config.js';
import { withDatabase } from '../database/database.js';
import { runEntryPoint, StartupError } from '../errors/startup-error.js';
import { setEditorFlag } from '../users/editor-flag.js';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runEntryPoint(async () => {
  const parsed = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsed.success) {
    throw new StartupError('Usage: npm run set-editor -- grant|revoke <email>');
  }
  const [operation, email] = parsed.data;
  const isEditor = operation === 'grant';
  const hasAccount = await withDatabase(
    parseDatabaseUrl(process.env),
    database => setEditorFlag(database, email, isEditor),
  );
  if (!hasAccount) {
    throw new StartupError(
      `No account has the address ${email}. Its owner must sign in once first.`,
    );
  }
  console.log(`${email} is ${isEditor ? 'an editor' : 'not an editor'}.`);
});
