import { openDatabase, type Database } from '../database/database';
import { assignDevice, selectDeviceState, type DeviceStateRow } from '../database/device-queries';
import { createApiService } from './api.service';
import { getStorageName, type DeviceRecord } from './device/device-storage';
import { createRecorderService, type RecorderService } from './device/recorder.service';
import { createSessionService, type SessionService } from './device/session.service';
import { createDraftService, type DraftService } from './entries/draft.service';
import { createEntryService, type EntryService } from './entries/entry.service';
import { createObservationService, type ObservationService } from './entries/observation.service';
import { createPhotoService, type PhotoService } from './entries/photo.service';
import { createSampleService, type SampleService } from './entries/sample.service';
import { createPreferenceService, type PreferenceService } from './preference.service';
import type { AppContext, OrganisationContext } from './service-context';
import { createSyncStatusStore } from './sync/sync-status';
import { startSyncService, type SyncService } from './sync/sync.service';
import { createUploadQueue } from './sync/upload-queue';
import { createTrialService, type TrialService } from './trial.service';

/** The services over one organisation's database and media directory. */
export interface OrganisationServices {
  device: DeviceRecord;
  recorders: RecorderService;
  session: SessionService;
  trials: TrialService;
  entries: EntryService;
  observations: ObservationService;
  drafts: DraftService;
  photos: PhotoService;
  samples: SampleService;
  preferences: PreferenceService;
  sync: SyncService;
  close(): Promise<void>;
}

function openOrganisationDatabase(
  { sqlite, reportError }: AppContext,
  orgId: string,
): Promise<Database> {
  return openDatabase(sqlite, `${getStorageName(orgId)}.db`, reportError);
}

async function composeServices(
  context: OrganisationContext,
  deviceState: DeviceStateRow,
): Promise<OrganisationServices> {
  const { device, database, queryClient, reportError } = context;
  const api = createApiService(context);
  const status = createSyncStatusStore({
    hasDownloaded: deviceState.serverEpoch !== null,
    lastSuccessAtMs: deviceState.lastSuccessAtMs,
    isDeviceRemoved: device.isRemoved,
  });
  const preferences = await createPreferenceService(context);
  const trials = await createTrialService(context);
  const queue = await createUploadQueue(context, status);
  const recorders = await createRecorderService(context, deviceState.members);
  const session = createSessionService(context, recorders);
  const drafts = await createDraftService(context, session);
  const observations = createObservationService(context);
  const samples = createSampleService(context, { session, preferences });
  const sync = startSyncService(context, { api, queue, status, observations, trials, recorders });
  const photos = createPhotoService(context, { api, drafts, onImport: sync.checkFreeStorage });
  const shared = { session, trials, drafts, samples, preferences, observations };
  const entries = createEntryService(context, { ...shared, queue, onSave: sync.scheduleUpload });
  photos.recoverPendingPhoto().catch(reportError);

  return {
    ...shared,
    device,
    recorders,
    entries,
    photos,
    sync,
    close: async () => {
      sync.stop();
      session.stop();
      recorders.stop();
      await database.close();
      queryClient.removeQueries({ queryKey: [device.deviceId] });
    },
  };
}

/** Creates the organisation's database if it is absent, and assigns it to `device`. */
export async function initialiseOrganisation(
  context: AppContext,
  device: DeviceRecord,
): Promise<void> {
  const database = await openOrganisationDatabase(context, device.orgId);
  await database
    .write(({ executor }) => assignDevice(executor, device.deviceId))
    .finally(database.close);
}

/** Returns null if the database was never initialised: the iOS keychain survives a reinstall. */
export async function openOrganisation(
  context: AppContext,
  device: DeviceRecord,
): Promise<OrganisationServices | null> {
  const database = await openOrganisationDatabase(context, device.orgId);
  const getMediaPath = (mediaId: string): string =>
    `${getStorageName(device.orgId)}/media/${mediaId}.jpg`;
  let services: OrganisationServices | null = null;
  try {
    const deviceState = await database.read(selectDeviceState);
    if (deviceState)
      services = await composeServices({ ...context, device, database, getMediaPath }, deviceState);
    return services;
  } finally {
    if (!services) await database.close();
  }
}
