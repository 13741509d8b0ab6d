import { DATABASE_SERVER_URL, queryRows } from '../../support/temporary-database.ts';

/** Global set-up: ends the run with a one-line message if PostgreSQL does not answer. */
export default async function checkDatabase() {
  try {
    await queryRows(DATABASE_SERVER_URL, 'SELECT 1');
  } catch (error) {
    const { host } = new URL(DATABASE_SERVER_URL);
    const reason = error.message || error.code;
    console.error(`Cannot use PostgreSQL at ${host} (${reason}): start it, or set DATABASE_URL.`);
    process.exit(1);
  }
}
