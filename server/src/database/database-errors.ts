import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';
/** SQLSTATE class 08 (connection), a deadlock, too many connections, and the 57P shutdown codes. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|40P01|53300|57P)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
/** node-postgres reports these without a code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // FATAL means that PostgreSQL refused or ended the session, whatever the SQLSTATE.
    return (
      error.severity === 'FATAL' ||
      UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
    );
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}
