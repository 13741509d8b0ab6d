import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const MAX_ATTEMPT_COUNT = 50;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const NETWORK_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** `pg` gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|trying to connect$|is not queryable$|read timeout$/;

/** Returns the driver's error. Drizzle's wrapper quotes the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function isWriteConflict(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    (cause.code === UNIQUE_VIOLATION || cause.code === DEADLOCK_DETECTED)
  );
}

/** Runs `operation` again each time it loses a race with another transaction. */
export async function retryOnWriteConflict<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isWriteConflict(error)) throw error;
    }
  }
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = cause;
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(code);
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
