import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { getDatabaseTime } from '../database/query-helpers.ts';
import { devices, rateLimits, sessions } from '../database/schema/index.ts';
import { FileStorage } from '../storage/file-storage.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
/** For this long after expiry, a code is reported as expired instead of unknown. */
const EXPIRED_ENROLMENT_RETENTION_MS = 60 * 60_000;

/** Deletes expired rows and abandoned uploads, at start and then periodically. */
@Injectable()
export class CleanupService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CleanupService.name);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.deleteExpiredData();
    this.timer = setInterval(() => void this.deleteExpiredData(), CLEANUP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async deleteExpiredData(): Promise<void> {
    const { orm } = this.database;
    const enrolmentCutoff = getDatabaseTime(-EXPIRED_ENROLMENT_RETENTION_MS);
    try {
      await orm
        .delete(devices)
        .where(and(eq(devices.state, 'pending'), lt(devices.expiresAt, enrolmentCutoff)));
      await orm.delete(sessions).where(lt(sessions.expiresAt, getDatabaseTime()));
      await orm.delete(rateLimits).where(lt(rateLimits.expiresAt, getDatabaseTime()));
      await this.storage.deleteAbandonedFiles();
    } catch (error) {
      this.logger.error(error);
    }
  }
}
