import { inspect } from 'node:util';
import { AxiosError } from 'axios';
import { expect, test } from 'vitest';
import { setUpPhone } from './phone-fixture.ts';

// The second line looks like a stack frame.
const CONTENT = 'confidential\n    at confidential (note.ts:1:1)';

async function createDatabaseError(phone) {
  phone.disk.isFull = true;
  return phone.saveEntry({ kind: 'note', text: CONTENT }).catch((error) => error);
}

test.each([
  ['a database error', createDatabaseError, 'caused by Error ENOSPC'],
  [
    'a validation error',
    (phone) => phone.saveHeight(CONTENT).catch((error) => error),
    'ServiceError invalid-input',
  ],
  [
    'an HTTP error',
    () => new AxiosError(CONTENT, 'ERR_BAD_REQUEST', { data: CONTENT }),
    'AxiosError ERR_BAD_REQUEST',
  ],
  ['a thrown string', () => CONTENT, 'Thrown string'],
])(
  'the report of %s has the device id, the cause and no entry content',
  async (_name, createError, cause) => {
    const { phone } = await setUpPhone();
    const originalError = await createError(phone);
    expect(inspect(originalError)).toContain('confidential');
    phone.services.reportError(originalError);
    const [{ deviceId, error }] = phone.crashReports;
    expect(deviceId).toBe(phone.organisation.device.deviceId);
    expect(error.message).toContain(cause);
    expect(error.stack).toMatch(/\.[jt]s:\d+/);
    expect(inspect(error, { showHidden: true, depth: null })).not.toContain('confidential');
  },
);
