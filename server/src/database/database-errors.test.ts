import pg from 'pg';
import { describe, expect, it } from 'vitest';

import { isTransientDatabaseError } from './database-errors.js';

function createDatabaseError(severity: string, code: string) {
  return Object.assign(new pg.DatabaseError('', 0, 'error'), {
    severity,
    code,
  });
}

describe('isTransientDatabaseError', () => {
  it('is true when the database does not accept connections', () => {
    expect(
      isTransientDatabaseError(createDatabaseError('FATAL', '55000')),
    ).toBe(true);
  });

  it('is true when the host name does not resolve', () => {
    const error = Object.assign(new Error(), { code: 'EAI_AGAIN' });
    expect(isTransientDatabaseError(error)).toBe(true);
  });

  it('is false for a failed statement', () => {
    expect(
      isTransientDatabaseError(createDatabaseError('ERROR', '55000')),
    ).toBe(false);
  });
});
