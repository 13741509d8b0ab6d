import { isDatabaseUnavailable, unwrapQueryError } from '../database/database-errors.ts';

/** Prints why the server or a command cannot continue, on one line, and exits with status 1. */
export function exitWithError(error: unknown): never {
  const { message, code } = unwrapQueryError(error) as NodeJS.ErrnoException;
  const reason = message || code;
  console.error(isDatabaseUnavailable(error) ? `DATABASE_URL: Cannot connect (${reason})` : reason);
  process.exit(1);
}
