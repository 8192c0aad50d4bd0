import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer();

function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    [
      '--import',
      '@swc-node/register/esm-register',
      'src/commands/set-editor.ts',
      ...commandArguments,
    ],
    { env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL } },
  );
}

describe('the set-editor command', () => {
  it.each([
    ['grant', true],
    ['revoke', false],
  ])(
    'can %s the flag by an address in any case',
    async (operation, isEditor) => {
      const user = await createTestUser(server, { isEditor: !isEditor });
      await runCommand(operation, user.email.toUpperCase());
      expect((await user.api.get('/me')).body).toMatchObject({ isEditor });
    },
  );

  it('fails for an address without an account', async () => {
    await expect(runCommand('grant', 'nobody@example.com')).rejects.toThrow(
      'No account has the address nobody@example.com',
    );
  });
});
