import getPort from 'get-port';
import { queryRows } from '../support/temporary-database.ts';

async function findDatabaseProblem(databaseUrl: string): Promise<string | undefined> {
  if (!URL.canParse(databaseUrl) || !/^postgres(ql)?:/.test(databaseUrl)) {
    return 'DATABASE_URL must have the form postgres://user:password@host:5432/database.';
  }
  try {
    await queryRows(databaseUrl, 'SELECT 1');
    return undefined;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const remedy = 'correct DATABASE_URL, or unset it to use the stand-in backend';
    return `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}): ${remedy}.`;
  }
}

/** Describes in one line what would prevent a start, if anything does. */
export async function findStartProblem(
  ports: number[],
  databaseUrl: string | undefined,
): Promise<string | undefined> {
  for (const port of ports) {
    if ((await getPort({ port })) !== port) {
      return `Port ${port} is in use: stop the program that holds it, such as another "npm run dev".`;
    }
  }
  return databaseUrl ? findDatabaseProblem(databaseUrl) : undefined;
}
