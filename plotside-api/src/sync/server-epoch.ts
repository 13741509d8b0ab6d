import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { serverState } from '../database/schema/index.ts';

export async function getServerEpoch({ orm }: Database): Promise<string> {
  return getSingleRow(await orm.select().from(serverState)).epoch;
}

/** A phone that sees a new epoch resets its cursors and uploads again everything that it wrote. */
export async function rotateServerEpoch({ orm }: Database): Promise<string> {
  return getSingleRow(await orm.update(serverState).set({ epoch: randomUUID() }).returning()).epoch;
}
