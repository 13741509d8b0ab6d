import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { QueryCoalescer } from '../database/query-coalescer.ts';
import { getDatabaseTime } from '../database/query-helpers.ts';
import { devices } from '../database/schema/index.ts';
import type { DevicePrincipal, EnrolmentPrincipal } from './principal.ts';
import { deriveDeviceToken, hashSecret } from './secrets.ts';

/** `lastContactAt` is written at most this often, so that most requests only read the row. */
const LAST_CONTACT_RESOLUTION_MS = 30_000;
const MAX_TOKENS_PER_QUERY = 100;

type TokenRow = Pick<typeof devices.$inferSelect, 'id' | 'orgId' | 'state' | 'tokenHash'> & {
  hasRecentContact: boolean | null;
};

@Injectable()
export class DeviceCredentialsService {
  private readonly tokenQuery;
  private readonly coalescer = new QueryCoalescer<string, TokenRow[]>(MAX_TOKENS_PER_QUERY);

  constructor(private readonly database: Database) {
    const contactCutoff = getDatabaseTime(-LAST_CONTACT_RESOLUTION_MS);
    this.tokenQuery = database.preparedOrm
      .select({
        id: devices.id,
        orgId: devices.orgId,
        state: devices.state,
        tokenHash: devices.tokenHash,
        hasRecentContact: sql<boolean | null>`${devices.lastContactAt} > ${contactCutoff}`,
      })
      .from(devices)
      .where(sql`${devices.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
      .prepare('select_devices_by_token');
  }

  /** Also records the contact. The first use of a token invalidates the enrolment secret. */
  async verifyToken(token: string): Promise<DevicePrincipal | EnrolmentPrincipal | undefined> {
    const tokenHash = hashSecret(token);
    const rows = await this.coalescer.enqueueItem('tokens', tokenHash, (tokenHashes) =>
      this.tokenQuery.execute({ tokenHashes }),
    );
    const device = rows.find((row) => row.tokenHash === tokenHash);
    if (!device) return undefined;
    if (device.state !== 'approved' || !device.orgId)
      return { kind: 'enrolment', deviceId: device.id };
    if (!device.hasRecentContact) {
      await this.database.orm
        .update(devices)
        .set({ lastContactAt: getDatabaseTime(), secretHash: null })
        .where(eq(devices.id, device.id));
    }
    return { kind: 'device', orgId: device.orgId, deviceId: device.id };
  }

  async verifyEnrolmentSecret(secret: string): Promise<EnrolmentPrincipal | undefined> {
    const [device] = await this.database.orm
      .select({ id: devices.id })
      .from(devices)
      .where(eq(devices.secretHash, hashSecret(secret)));
    return device && { kind: 'enrolment', deviceId: device.id, token: deriveDeviceToken(secret) };
  }
}
