import { Controller, Get, Query } from '@nestjs/common';
import {
  entrySyncPageSchema,
  entrySyncQuerySchema,
  parseCursor,
  trialSyncPageSchema,
  trialSyncQuerySchema,
  type EntrySyncPage,
  type EntrySyncQuery,
  type TrialSyncPage,
  type TrialSyncQuery,
} from '@plotside/core';
import { CurrentPrincipal, RequireDeviceToken } from '../auth/auth.decorators.ts';
import type { DevicePrincipal } from '../auth/principal.ts';
import { Database } from '../database/database.ts';
import { DevicesService } from '../devices/devices.service.ts';
import { EntriesService } from '../entries/entries.service.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { MembersService } from '../members/members.service.ts';
import { TrialsService } from '../trials/trials.service.ts';
import { getServerEpoch } from './server-epoch.ts';

@Controller('sync')
@RequireDeviceToken()
export class SyncController {
  constructor(
    private readonly database: Database,
    private readonly devices: DevicesService,
    private readonly entries: EntriesService,
    private readonly members: MembersService,
    private readonly trials: TrialsService,
  ) {}

  @Get('trials')
  @DescribeRoute('Download changed trials and all members', trialSyncPageSchema)
  async syncTrials(
    @CurrentPrincipal() { orgId, deviceId }: DevicePrincipal,
    @Query({ schema: trialSyncQuerySchema }) { since, unsentEntryCount }: TrialSyncQuery,
  ): Promise<TrialSyncPage> {
    const afterSequence = parseCursor('since', since);
    if (unsentEntryCount !== undefined) {
      await this.devices.setUnsentEntryCount(orgId, deviceId, unsentEntryCount);
    }
    const [page, members, serverEpoch] = await Promise.all([
      this.trials.listChangedTrials(orgId, afterSequence),
      this.members.listMembers(orgId),
      getServerEpoch(this.database),
    ]);
    return { ...page, members, serverEpoch };
  }

  @Get('entries')
  @DescribeRoute("Download a trial's new revisions and sample statuses", entrySyncPageSchema)
  syncEntries(
    @CurrentPrincipal() { orgId }: DevicePrincipal,
    @Query({ schema: entrySyncQuerySchema }) { trialId, since }: EntrySyncQuery,
  ): Promise<EntrySyncPage> {
    return this.entries.listChanges({ orgId, trialId }, parseCursor('since', since));
  }
}
