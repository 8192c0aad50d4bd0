import { describe, expect, it, vi } from 'vitest';

import { createPopulatedAccount } from '../../test/factories/accounts.js';
import { startTestServer } from '../../test/test-server.js';
import { eraseContent, hasUsers } from './seed-state.js';
import { discardIncompleteSeed, seedEmptyDatabase } from './seed.js';

const server = await startTestServer();
const { app, clock, database } = server;
vi.spyOn(console, 'log').mockReturnValue();

describe('the seed', () => {
  it('runs again after a failed step', async () => {
    await eraseContent(app);
    const step = vi.fn().mockRejectedValueOnce(new Error('Interrupted'));
    await expect(seedEmptyDatabase(app, clock, [step])).rejects.toThrow();
    await discardIncompleteSeed(app);
    await seedEmptyDatabase(app, clock, [step]);
    expect(step).toHaveBeenCalledTimes(2);
  });

  it('is kept once it is complete', async () => {
    await eraseContent(app);
    await seedEmptyDatabase(app, clock, []);
    await discardIncompleteSeed(app);
    expect(await hasUsers(database)).toBe(true);
  });

  it('can be erased with content of every kind', async () => {
    await createPopulatedAccount(server);
    await eraseContent(app);
    expect(await hasUsers(database)).toBe(false);
  });
});
