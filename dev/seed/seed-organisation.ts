import type { Member } from '@plotside/core';
import { createAdminClient, type AdminClient } from '../support/admin-client.ts';
import { enrolDevice, type DeviceClient } from '../support/device-client.ts';
import { createAerialScene } from './aerial-scene.ts';
import { loadBasemap } from './basemap-cache.ts';
import { renderSquareJpeg } from './basemap.ts';
import { createSeedRevisions } from './entries.ts';
import type { LayoutOptions } from './layout-generator.ts';
import { SEED_MEMBERS } from './members.ts';
import { createTrialInput, SEED_TRIALS, type SeedTrial } from './trials.ts';

export interface SeedOptions {
  baseUrl: string;
  apiKey: string;
  /** Where generated base maps are kept. Without it, no base map is uploaded. */
  basemapCacheDirectory?: string;
  /** Uploads base maps and photos even if the database lists them. */
  shouldRestoreFiles?: boolean;
  trials?: SeedTrial[];
}

const COLLEAGUE_DEVICE_NAME = 'Trials team phone';
const PHOTO_SIZE_PX = 640;

async function seedMembers(adminClient: AdminClient): Promise<Member[]> {
  const storedMembers = await adminClient.listMembers();
  const members: Member[] = [];
  for (const member of SEED_MEMBERS) {
    const storedMember = storedMembers.find(
      ({ displayName }) => displayName === member.displayName,
    );
    members.push(storedMember ?? (await adminClient.createMember(member)));
  }
  return members;
}

function renderPlotPhoto(layout: LayoutOptions): Buffer {
  const getSceneColour = createAerialScene(layout);
  const sideM = layout.plotLengthM + 1;
  return renderSquareJpeg(PHOTO_SIZE_PX, (x, y) =>
    getSceneColour(x * sideM - 0.5, y * sideM - 0.5),
  );
}

/** Adds whatever the organisation lacks of the seed data, and changes nothing that it holds. */
export async function seedOrganisation(options: SeedOptions): Promise<void> {
  const { baseUrl, basemapCacheDirectory, shouldRestoreFiles, trials = SEED_TRIALS } = options;
  const adminClient = createAdminClient(options);
  const members = await seedMembers(adminClient);
  const storedTrialIds = new Set((await adminClient.listTrials()).map(({ id }) => id));
  let device: DeviceClient | undefined;

  for (const seedTrial of trials) {
    const { id, layoutOptions, basemapMaxZoom } = seedTrial;
    if (!storedTrialIds.has(id)) await adminClient.publishTrial(id, createTrialInput(seedTrial));
    const detail = await adminClient.getTrial(id);
    if (basemapCacheDirectory && basemapMaxZoom && (shouldRestoreFiles || !detail.trial.basemap)) {
      await adminClient.uploadBasemap(
        id,
        await loadBasemap(basemapCacheDirectory, layoutOptions, basemapMaxZoom),
      );
    }

    const revisions = createSeedRevisions(detail, members);
    if (revisions.length === 0) continue;
    const hasEntries = (await adminClient.listEntries(id)).length > 0;
    if (hasEntries && !shouldRestoreFiles) continue;
    device ??= await enrolDevice(baseUrl, adminClient, COLLEAGUE_DEVICE_NAME);
    for (const mediaId of revisions.flatMap(({ mediaIds }) => mediaIds)) {
      await device.uploadMedia(mediaId, renderPlotPhoto(layoutOptions));
    }
    // Their times are relative to today, so a second upload would not be a replay.
    if (!hasEntries) await device.uploadRevisions(revisions);
  }
}
