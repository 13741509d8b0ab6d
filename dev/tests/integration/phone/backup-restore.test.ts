import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createOrganisation, runCli, startApiProcess } from '../../../support/api-process.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createTemporaryDatabase } from '../../../support/temporary-database.ts';
import { MINUTE_MS, setUpOrganisation, TRIAL_ID } from './phone-fixture.ts';

const runCommand = promisify(execFile);

test("after yesterday's backup is restored, the phones bring today's entries and photos back", async () => {
  const original = await startTemporaryApi();
  onTestFinished(original.dispose);
  const api = { url: original.url, ...(await createOrganisation(original.database.url)) };
  const { admin, clock, members, addPhone } = await setUpOrganisation({ api });
  const [first, second] = [await addPhone(members[0]), await addPhone(members[1])];
  const yesterday = [
    await first.saveHeight(1),
    await first.savePhoto(),
    await second.saveHeight(2),
  ];
  await clock.advanceTime(MINUTE_MS);

  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const dumpPath = path.join(backupDirectory, 'plotside.dump');
  const storageDirectory = path.join(backupDirectory, 'storage');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, original.database.url]);
  await cp(original.storageDirectory, storageDirectory, { recursive: true });

  await first.organisation.entries.editEntry(yesterday[0].id, { value: 10 });
  await second.organisation.entries.deleteEntry(yesterday[2].id);
  await first.saveSample('A1');
  const photo = await second.savePhoto();
  await clock.advanceTime(MINUTE_MS);
  const expectedEntries = await admin.listEntries(TRIAL_ID);
  expect(expectedEntries).toHaveLength(4);

  await original.stop();
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await runCommand('pg_restore', ['--no-owner', `--dbname=${database.url}`, dumpPath]);
  await runCli(['rotate-server-epoch'], { DATABASE_URL: database.url });
  const restored = await startApiProcess({ databaseUrl: database.url, storageDirectory });
  onTestFinished(restored.kill);
  api.url = restored.url;
  expect(new Set(await admin.listEntries(TRIAL_ID))).toEqual(new Set(yesterday));

  expectedEntries.push(await second.saveHeight(3));
  await clock.advanceTime(3 * MINUTE_MS);
  expect(new Set(await admin.listEntries(TRIAL_ID))).toEqual(new Set(expectedEntries));
  expect(await admin.listRevisions(yesterday[0].id)).toHaveLength(2);
  expect([await admin.getMedia(photo.mediaIds[0])]).toEqual([...second.media.documents.values()]);
  for (const phone of [first, second]) {
    expect(phone.getCounts()).toEqual({ sent: 3, waiting: 0, failed: 0 });
    expect(new Set((await phone.getHistory()).map(({ revision }) => revision))).toEqual(
      new Set(expectedEntries),
    );
  }
});
