import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { getRevisionKey } from '@plotside/core';
import { expect, onTestFinished, test } from 'vitest';
import { startApiProcess } from '../../../support/api-process.ts';
import { createEdit, createJpeg, createSender, expectError } from '../contract/fixtures.ts';
import { createTenant, POLL_OPTIONS } from './fixtures.ts';
import { findRestartSafePort, startPostgresCluster } from './postgres-cluster.ts';

const UPLOADER_COUNT = 8;
const RETRY_DELAY_MS = 25;
const REVISIONS_BETWEEN_FAULTS = 150;

/** Two API processes that start together on one empty database and one storage directory. */
async function startDeployment() {
  const cluster = await startPostgresCluster();
  const storageDirectory = mkdtempSync(path.join(tmpdir(), 'plotside-storage-'));
  const ports = [await findRestartSafePort(), await findRestartSafePort()];
  const processes = [];
  onTestFinished(async () => {
    await Promise.all(processes.map((api) => api.kill()));
    rmSync(storageDirectory, { recursive: true });
    await cluster.dispose();
  });
  const startProcess = async (index) => {
    processes[index] = await startApiProcess({
      databaseUrl: cluster.url,
      storageDirectory,
      port: ports[index],
      onLogLine: () => {},
    });
  };
  await Promise.all([0, 1].map(startProcess));
  return {
    cluster,
    urls: processes.map(({ url }) => url),
    killAndRestartProcess: (index) => processes[index].kill().then(() => startProcess(index)),
  };
}

test(
  'killed API processes and PostgreSQL crashes lose no confirmed revision, and no cursor skips one',
  { timeout: 240_000 },
  async () => {
    const { cluster, urls, killAndRestartProcess } = await startDeployment();
    const { admin, phone, trial } = await createTenant({ url: urls[0], database: cluster });
    const senders = urls.map((url) => createSender(url, phone.token));
    const photoBytes = createJpeg();
    const outcomes = new Set();
    const confirmed = [];
    const downloaded = [];
    let requestCount = 0;
    let cursor = '';
    let isRunning = true;
    let isFinished = false;
    onTestFinished(() => (isFinished = true));

    /** Alternates between the processes, and repeats the request as a phone would. */
    async function sendUntilConfirmed(...request) {
      while (!isFinished) {
        const send = senders[requestCount++ % senders.length];
        const { status, body } = await send(...request).catch(() => ({ status: 'network error' }));
        outcomes.add(status);
        if (status === 200) return body;
        await setTimeout(RETRY_DELAY_MS);
      }
      throw new Error(`${request[0]} was not confirmed (outcomes: ${[...outcomes]})`);
    }

    async function uploadContinuously() {
      while (isRunning) {
        const photo = trial.createRevision({ kind: 'photo', mediaIds: [randomUUID()] });
        await sendUntilConfirmed(`PUT /media/${photo.mediaIds[0]}`, photoBytes, 'image/jpeg');
        await sendUntilConfirmed('POST /entries', photo);
        confirmed.push(photo);
        const entries = Array.from({ length: 10 }, (_, value) => trial.createRevision({ value }));
        entries.push(createEdit(photo, { text: 'Caption' }));
        await sendUntilConfirmed('POST /entries/batch', { entries });
        confirmed.push(...entries);
      }
    }

    async function downloadUntilCurrent() {
      const page = await sendUntilConfirmed(
        `GET /sync/entries?trialId=${trial.id}&since=${cursor}`,
      );
      downloaded.push(...page.entries);
      cursor = page.cursor;
      if (isRunning || page.hasMore) await downloadUntilCurrent();
    }

    async function crashDatabase() {
      await cluster.crash();
      for (const send of senders)
        expectError(await send('GET /health'), 503, 'service_unavailable');
      await cluster.start();
    }

    async function injectFaults() {
      const faults = [
        () => killAndRestartProcess(0),
        crashDatabase,
        () => Promise.all([0, 1].map(killAndRestartProcess)),
        crashDatabase,
      ];
      const waitForProgress = () =>
        expect
          .poll(() => confirmed.length, POLL_OPTIONS)
          .toBeGreaterThan(confirmed.length + REVISIONS_BETWEEN_FAULTS);
      for (const injectFault of faults) {
        await waitForProgress();
        await injectFault();
      }
      await waitForProgress();
      isRunning = false;
    }

    await Promise.all([
      injectFaults(),
      downloadUntilCurrent(),
      ...Array.from({ length: UPLOADER_COUNT }, uploadContinuously),
    ]);
    await downloadUntilCurrent();

    expect(outcomes).toEqual(new Set([200, 503, 'network error']));
    const sortByKey = (revisions) =>
      revisions.toSorted((left, right) => (getRevisionKey(left) < getRevisionKey(right) ? -1 : 1));
    expect(sortByKey(downloaded)).toEqual(sortByKey(confirmed));
    const currentRevisions = [
      ...new Map(confirmed.map((revision) => [revision.id, revision])).values(),
    ];
    expect(sortByKey(await admin.listEntries(trial.id))).toEqual(sortByKey(currentRevisions));
    for (const mediaId of currentRevisions.flatMap(({ mediaIds }) => mediaIds)) {
      expect(photoBytes.equals((await senders[1](`GET /media/${mediaId}`)).body)).toBe(true);
    }
  },
);
