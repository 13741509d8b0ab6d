import { randomUUID } from 'node:crypto';
import { computeTileRanges, createBasemapStyle, listTiles, MAX_MEDIA_BYTES } from '@plotside/core';
import { expect, test } from 'vitest';
import { createJpeg, createTrialBody, expectError } from './fixtures.ts';
import { createMbtiles } from '../../../seed/basemap.ts';

export function defineFileTests({ backend, organisation, otherOrganisation }) {
  const putMedia = (id, bytes, contentType = 'image/jpeg') =>
    organisation.phone.send(`PUT /media/${id}`, bytes, contentType);
  const getTile = (trialId, { z, x, y }) =>
    organisation.phone.send(`GET /tiles/${trialId}/${z}/${x}/${y}`);

  /** Uploads imagery in which each tile has its own shade. */
  async function uploadBasemap(trialId, firstGreyLevel = 0) {
    const { bbox } = (await organisation.admin.getTrial(trialId)).trial;
    const tiles = listTiles(computeTileRanges(bbox, 19, 21)).map((tile, index) => ({
      ...tile,
      bytes: createJpeg(firstGreyLevel + 10 * index),
    }));
    await organisation.admin.uploadBasemap(
      trialId,
      createMbtiles({ name: 'Survey', format: 'jpg' }, tiles),
    );
    return { tiles, basemap: (await organisation.admin.getTrial(trialId)).trial.basemap };
  }

  function createJpegOfSize(byteCount) {
    const jpeg = createJpeg();
    return Buffer.concat([
      jpeg.subarray(0, -2),
      Buffer.alloc(byteCount - jpeg.length),
      jpeg.subarray(-2),
    ]);
  }

  test('a photo is confirmed by byte count and read back by phones and the office', async () => {
    const id = randomUUID();
    const jpeg = createJpeg();
    expect((await putMedia(id, jpeg)).body).toEqual({
      id,
      bytes: jpeg.length,
      remoteKey: expect.any(String),
    });

    const { headers, body } = await (await organisation.enrolPhone()).send(`GET /media/${id}`);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(body).toEqual(jpeg);
    expect(Buffer.from(await organisation.admin.getMedia(id))).toEqual(jpeg);
  });

  test('a photo entry is accepted once its media is uploaded', async () => {
    const trial = await organisation.publishTrial();
    const revision = trial.createRevision({ kind: 'photo', mediaIds: [randomUUID()] });
    expectError(await organisation.phone.send('POST /entries', revision), 400, 'unknown_media');

    await putMedia(revision.mediaIds[0].toUpperCase(), createJpeg());

    expect((await organisation.phone.send('POST /entries', revision)).status).toBe(200);
  });

  test('repeating an upload succeeds, and other bytes under its id are a conflict', async () => {
    const id = randomUUID();
    const { body } = await putMedia(id, createJpeg(100));

    expect((await putMedia(id, createJpeg(100))).body).toEqual(body);
    expectError(await putMedia(id, createJpeg(110)), 409, 'media_conflict', id);
    expect((await organisation.phone.send(`GET /media/${id}`)).body).toEqual(createJpeg(100));
  });

  test('of concurrent uploads under one id, only the stored bytes are confirmed', async () => {
    const id = randomUUID();
    const jpegs = [0, 60, 120, 180].map(createJpeg);
    const statuses = (await Promise.all(jpegs.map((jpeg) => putMedia(id, jpeg)))).map(
      ({ status }) => status,
    );

    expect(statuses.toSorted()).toEqual([200, 409, 409, 409]);
    expect((await organisation.phone.send(`GET /media/${id}`)).body).toEqual(
      jpegs[statuses.indexOf(200)],
    );
  });

  test.each([
    ['PNG bytes', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['an empty body', Buffer.alloc(0)],
  ])('%s is refused and leaves nothing behind', async (_name, bytes) => {
    const id = randomUUID();

    expectError(await putMedia(id, bytes), 400, 'invalid_media');
    expectError(await organisation.phone.send(`GET /media/${id}`), 404, 'not_found', id);
  });

  test('a media id must be a UUID', async () => {
    expectError(await putMedia('..%2Fphoto', createJpeg()), 400, 'invalid_input', '../photo');
  });

  test('a photo may have 20 MB and no more', async () => {
    const id = randomUUID();

    expectError(
      await putMedia(id, createJpegOfSize(MAX_MEDIA_BYTES + 1)),
      413,
      'payload_too_large',
    );
    expect((await putMedia(id, createJpegOfSize(MAX_MEDIA_BYTES))).body.bytes).toBe(
      MAX_MEDIA_BYTES,
    );
  });

  test('the style’s URL template yields each tile in the XYZ scheme', async () => {
    const { id } = await organisation.publishTrial('north/field 1');
    const { tiles, basemap } = await uploadBasemap(id);
    const { body: style } = await organisation.phone.send(
      `GET /tiles/${encodeURIComponent(id)}/style.json`,
    );
    expect(style).toEqual(createBasemapStyle(backend.url, id, basemap));

    for (const tile of tiles) {
      const url = style.sources.basemap.tiles[0].replace(/\{(\w)\}/g, (_match, axis) => tile[axis]);
      const { headers, body } = await organisation.phone.send(`GET ${url}`);
      expect(headers.get('content-type')).toBe('image/jpeg');
      expect(body).toEqual(tile.bytes);
    }
  });

  test('a new base map reaches the phone with its zoom range and offline size', async () => {
    const { id } = await organisation.publishTrial();
    const { cursor } = (await organisation.phone.send('GET /sync/trials')).body;
    const { tiles } = await uploadBasemap(id);

    const offlineBytes = tiles.reduce((total, { bytes }) => total + bytes.length, 0);
    const { body } = await organisation.phone.send(`GET /sync/trials?since=${cursor}`);
    expect(body.trials).toMatchObject([
      { id, basemap: { minZoom: 19, maxZoom: 21, offlineBytes } },
    ]);
  });

  test('replacing a base map changes its version and tiles', async () => {
    const { id } = await organisation.publishTrial();
    const original = await uploadBasemap(id);
    await getTile(id, original.tiles[0]);
    const { basemap, tiles } = await uploadBasemap(id, 100);

    expect(basemap.version).not.toBe(original.basemap.version);
    expect((await getTile(id, tiles[0])).body).toEqual(tiles[0].bytes);
  });

  test('a base map survives republishing and refused uploads', async () => {
    const { id } = await organisation.publishTrial();
    const { basemap, tiles } = await uploadBasemap(id);
    await organisation.admin.publishTrial(id, createTrialBody({ name: 'Renamed' }));
    const invalidFiles = [
      Buffer.from('II*\0 a GeoTIFF file'),
      createMbtiles({ format: 'jpg' }, []),
      createMbtiles({ format: 'jpg' }, [{ ...tiles[0], x: 0 }]),
      createMbtiles({ format: 'pbf' }, [{ ...tiles[0], bytes: Buffer.from('1f8b0800', 'hex') }]),
    ];

    for (const file of invalidFiles) {
      const response = await organisation.sendAsAdmin(
        `PUT /admin/trials/${id}/basemap`,
        file,
        'application/octet-stream',
      );
      expectError(response, 400, 'invalid_basemap');
    }
    expect((await organisation.admin.getTrial(id)).trial.basemap).toEqual(basemap);
    expect((await getTile(id, tiles[0])).body).toEqual(tiles[0].bytes);
  });

  test('an absent base map or tile is not found', async () => {
    const { id } = await organisation.publishTrial();
    expectError(await organisation.phone.send(`GET /tiles/${id}/style.json`), 404, 'not_found');

    await uploadBasemap(id);
    expectError(await getTile(id, { z: 19, x: 0, y: 0 }), 404, 'not_found');
  });

  test('another organisation’s trial of the same id has none of the tiles', async () => {
    const { id } = await organisation.publishTrial();
    const { z, x, y } = (await uploadBasemap(id)).tiles[0];
    expect((await getTile(id, { z, x, y })).status).toBe(200);
    await otherOrganisation.publishTrial(id);

    expectError(
      await otherOrganisation.phone.send(`GET /tiles/${id}/${z}/${x}/${y}`),
      404,
      'not_found',
    );
  });
}
