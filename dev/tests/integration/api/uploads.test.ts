import { randomUUID } from 'node:crypto';
import {
  MAX_BASEMAP_BYTES,
  MAX_ENTRY_BODY_BYTES,
  MAX_MEDIA_BYTES,
  MAX_TRIAL_BODY_BYTES,
} from '@plotside/core';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createMbtiles } from '../../../seed/basemap.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createJpeg, createTrialBody, expectError } from '../contract/fixtures.ts';
import {
  createTenant,
  findTrialTile,
  listStoredFiles,
  openRequest,
  POLL_OPTIONS,
} from './fixtures.ts';

const JSON_TYPE = 'application/json';
const MBTILES_TYPE = 'application/octet-stream';

let api, tenant, tile;
beforeAll(async () => {
  api = await startTemporaryApi();
  tenant = await createTenant(api);
  tile = await findTrialTile(tenant);
});
afterAll(() => api?.dispose());

const listFiles = () => listStoredFiles(api.storageDirectory);

function openUpload(route, contentType, contentLength, credential) {
  credential ??= route.includes('/admin/') ? tenant.apiKey : tenant.phone.token;
  return openRequest(
    api.url,
    route.replace('{trialId}', tenant.trial.id).replace('{id}', randomUUID()),
    credential,
    {
      'content-type': contentType,
      ...(contentLength && { 'content-length': contentLength }),
    },
  );
}

describe('limits', () => {
  test.each([
    ['POST /devices', 2 ** 20, JSON_TYPE],
    ['POST /entries', MAX_ENTRY_BODY_BYTES, JSON_TYPE],
    ['POST /entries/batch', MAX_ENTRY_BODY_BYTES, JSON_TYPE],
    ['PUT /admin/trials/{trialId}', MAX_TRIAL_BODY_BYTES, JSON_TYPE],
    ['PUT /media/{id}', MAX_MEDIA_BYTES, 'image/jpeg'],
    ['PUT /admin/trials/{trialId}/basemap', MAX_BASEMAP_BYTES, MBTILES_TYPE],
  ])(
    '%s refuses a declared length over %i before any body is sent',
    async (route, maxBytes, contentType) => {
      const { stream, response } = openUpload(route, contentType, maxBytes + 1);
      expectError(await response, 413, 'payload_too_large', `${maxBytes / 2 ** 20} MB`);
      stream.destroy();
    },
  );

  test.each([
    ['POST /entries', MAX_ENTRY_BODY_BYTES, JSON_TYPE],
    ['PUT /media/{id}', MAX_MEDIA_BYTES, 'image/jpeg'],
  ])(
    '%s refuses a chunked body at its limit, before it ends',
    async (route, maxBytes, contentType) => {
      const { stream, response } = openUpload(route, contentType);
      stream.write(Buffer.concat([createJpeg()], maxBytes + 1));
      expectError(await response, 413, 'payload_too_large');
      stream.destroy();
      expect(listFiles()).toEqual([]);
    },
  );

  test('a large body is not read without a credential', async () => {
    const { stream, response } = openUpload(
      'PUT /admin/trials/x',
      JSON_TYPE,
      MAX_TRIAL_BODY_BYTES,
      'unknown',
    );
    expectError(await response, 401, 'invalid_credential');
    stream.destroy();
  });

  test('millions of invalid items get a short refusal', async () => {
    const traits = new Array(10_000_000).fill(0);
    expectError(
      await tenant.sendAsAdmin('PUT /admin/trials/x', createTrialBody({ traits })),
      400,
      'invalid_input',
      'traits: Too big',
    );
  });
});

describe('photos', () => {
  test('another format is refused at its first bytes', async () => {
    const { stream, response } = openUpload('PUT /media/{id}', 'image/jpeg', MAX_MEDIA_BYTES);
    stream.write('GIF89a');
    expectError(await response, 400, 'invalid_media', 'JPEG');
    stream.destroy();
  });

  test('a cut-off upload leaves nothing, and its repetition succeeds', async () => {
    const mediaId = randomUUID();
    const bytes = createJpeg();
    const { stream } = openUpload(`PUT /media/${mediaId}`, 'image/jpeg', bytes.length);
    stream.write(bytes.subarray(0, 100));
    await expect.poll(listFiles, POLL_OPTIONS).toHaveLength(1);
    stream.destroy();
    await expect.poll(listFiles, POLL_OPTIONS).toEqual([]);
    expectError(await tenant.phone.send(`GET /media/${mediaId}`), 404, 'not_found');

    const { remoteKey } = await tenant.phone.uploadMedia(mediaId, bytes);
    await expect(tenant.phone.uploadMedia(mediaId, createJpeg(7))).rejects.toThrow('other bytes');
    expect(listFiles()).toEqual([remoteKey]);
  });
});

describe('base maps', () => {
  const uploadBasemap = (bytes) =>
    tenant.sendAsAdmin(`PUT /admin/trials/${tenant.trial.id}/basemap`, bytes, MBTILES_TYPE);
  const getTile = (query = '') =>
    tenant.phone.send(`GET /tiles/${tenant.trial.id}/${tile.z}/${tile.x}/${tile.y}${query}`);

  function createAlteredMbtiles(sql, bytes = createJpeg()) {
    const database = new Sqlite(createMbtiles({}, [{ ...tile, bytes }]));
    const file = database.exec(sql).serialize();
    database.close();
    return file;
  }

  test('a file whose tiles are a view is served, and replaces the previous file', async () => {
    await uploadBasemap(createAlteredMbtiles(''));
    const viewSql = 'ALTER TABLE tiles RENAME TO images; CREATE VIEW tiles AS SELECT * FROM images';
    await uploadBasemap(createAlteredMbtiles(viewSql, createJpeg(7)));
    expect((await getTile()).body).toEqual(createJpeg(7));
    expect(listFiles().filter((name) => name.startsWith('basemaps'))).toHaveLength(1);
  });

  test('a file saved in WAL mode is served, and leaves no temporary file', async () => {
    // Bytes 18 and 19 of an SQLite header are 2 in WAL mode.
    await uploadBasemap(createAlteredMbtiles('', createJpeg(8)).fill(2, 18, 20));
    expect((await getTile()).body).toEqual(createJpeg(8));
    expect(listFiles().filter((name) => name.startsWith('tmp'))).toEqual([]);
  });

  test('the same file keeps its version, and only that version’s URLs are cacheable', async () => {
    const { body: basemap } = await uploadBasemap(createAlteredMbtiles(''));
    expect((await uploadBasemap(createAlteredMbtiles(''))).body).toEqual(basemap);
    expect((await getTile(`?version=${basemap.version}`)).headers.get('cache-control')).toContain(
      'immutable',
    );
    expect((await getTile('?version=old')).headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    ['vector tiles', "UPDATE tiles SET tile_data = x'1f8b0800'", 'PNG, JPEG or WebP'],
    ['a GeoPackage', 'ALTER TABLE tiles RENAME TO gpkg_tiles', 'no such table'],
    ['no tiles', 'DELETE FROM tiles', 'no tiles'],
    ['tiles off the grid', 'UPDATE tiles SET zoom_level = 1', 'Web Mercator grid'],
    ['another field’s imagery', 'UPDATE tiles SET tile_column = tile_column + 100', 'within 200 m'],
  ])('%s: refused with the cause, and nothing changes', async (_name, sql, cause) => {
    const filesBefore = listFiles();
    expectError(await uploadBasemap(createAlteredMbtiles(sql)), 400, 'invalid_basemap', cause);
    expect(listFiles()).toEqual(filesBefore);
  });

  test('a truncated file is refused', async () => {
    expectError(
      await uploadBasemap(createAlteredMbtiles('').subarray(0, 5_000)),
      400,
      'invalid_basemap',
      'malformed',
    );
  });
});
