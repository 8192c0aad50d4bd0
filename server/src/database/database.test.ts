import { describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/test-server.js';

const { database } = await startTestServer();

/** Runs two transactions that take two locks in opposite orders. Each registers `onCommit`. */
function runDeadlockingTransactions(onCommit: () => void) {
  const heldKeys = new Set<string>();
  const lockInOrder = (firstKey: string, secondKey: string) =>
    database.runInTransaction(async () => {
      await database.runAfterCommit(onCommit);
      await database.lockKey(firstKey);
      heldKeys.add(firstKey);
      await vi.waitUntil(() => heldKeys.has(secondKey), { timeout: 20_000 });
      await database.lockKey(secondKey);
      return firstKey;
    });
  return Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);
}

describe('runInTransaction', () => {
  it('repeats the transaction that a deadlock aborts', async () => {
    expect(await runDeadlockingTransactions(vi.fn())).toEqual(['a', 'b']);
  });

  it('discards the commit callbacks of an aborted attempt', async () => {
    const onCommit = vi.fn();
    await runDeadlockingTransactions(onCommit);
    expect(onCommit).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a transaction after any other error', async () => {
    const operation = vi.fn().mockRejectedValue(new Error('Refused'));
    await expect(database.runInTransaction(operation)).rejects.toThrow();
    expect(operation).toHaveBeenCalledOnce();
  });
});
