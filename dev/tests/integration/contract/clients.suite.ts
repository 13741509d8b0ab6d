import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createJpeg, createSender, expectError } from './fixtures.ts';

const FORM_TYPE = 'application/x-www-form-urlencoded';

export function defineClientTests({ backend, organisation }) {
  test.each([FORM_TYPE, 'text/plain;charset=UTF-8', 'application/json; charset=utf-8'])(
    'JSON and empty bodies are read when labelled %s',
    async (contentType) => {
      const { sendAsAdmin } = organisation;
      const send = createSender(backend.url);
      const { id, code } = (await send('POST /devices', { name: 'A&B 5%' }, contentType)).body;
      await sendAsAdmin('POST /admin/devices/approve', { code }, contentType);

      expect(
        (await sendAsAdmin(`POST /admin/devices/${id}/revoke`, '', contentType)).body,
      ).toMatchObject({ name: 'A&B 5%', state: 'revoked', approvedAt: expect.any(String) });
      expect((await send('POST /devices', '', contentType)).status).toBe(201);
    },
  );

  test.each([FORM_TYPE, 'application/json'])(
    'a large photo labelled %s is refused for its type, not its size',
    async (contentType) => {
      const bytes = Buffer.concat([createJpeg()], 2 ** 21);
      const response = await organisation.phone.send(
        `PUT /media/${randomUUID()}`,
        bytes,
        contentType,
      );

      expectError(response, 400, 'invalid_media', 'image/jpeg');
    },
  );

  test('a file sent to an unknown route is not found', async () => {
    const response = await organisation.phone.send('PUT /photos/1', createJpeg(), 'image/jpeg');

    expectError(response, 404, 'not_found', '/photos/1');
  });

  test('a member’s null fields are absent', async () => {
    const { admin } = organisation;
    const { id } = await admin.createMember({ displayName: 'Noor Haddad', active: null });

    expect(await admin.updateMember(id, { displayName: 'Noor H.', active: null })).toEqual({
      id,
      displayName: 'Noor H.',
      active: true,
    });
    expect(await admin.updateMember(id, { displayName: null, active: false })).toEqual({
      id,
      displayName: 'Noor H.',
      active: false,
    });
  });
}
