import { expect, test } from 'vitest';
import { createErrorResponse, createHtmlResponse } from '../../../simulation/faults.ts';
import {
  dropRequest,
  hangRequest,
  HEIGHT,
  MINUTE_MS,
  setUpPhone,
  TRIAL_ID,
} from './phone-fixture.ts';

async function setUpQueue(entryCount) {
  const setup = await setUpPhone();
  const values = Array.from({ length: entryCount }, (_item, index) => index);
  await setup.phone.organisation.entries.applyChanges(
    values.map((value) => ({
      type: 'create',
      entry: { ...HEIGHT, id: setup.random.createUuid(), plotIds: [setup.plotIds[0]], value },
    })),
  );
  return { ...setup, values };
}

test('a long queue is listed in pages, and uploads in order, 500 to a batch', async () => {
  const { phone, clock, admin, values } = await setUpQueue(1_050);
  await phone.launchApp();
  const { pages } = await phone.services.queryClient.infiniteQuery({
    ...phone.organisation.sync.unsentEntriesQuery,
    pages: 20,
  });
  expect(pages.flatMap(({ entries }) => entries.map(({ revision }) => revision.value))).toEqual(
    values,
  );
  await clock.advanceTime(0);
  expect(phone.getBatchSizes()).toEqual([500, 500, 50]);
  expect((await admin.listEntries(TRIAL_ID)).map(({ value }) => value)).toEqual(values);
});

test.each([
  ['a 400', [500, 250, 125], async () => createHtmlResponse(400)],
  ['a 413', [500, 250, 125], async () => createErrorResponse('payload_too_large')],
  ['a 500', [500, 250, 125], async () => createErrorResponse('internal_error')],
  ['a timeout', [500, 250, 125], hangRequest],
  ['a network error', [500, 400, 500], dropRequest],
])('after %s for each whole batch, the sizes are %j', async (_name, sizes, interceptor) => {
  const { phone, clock } = await setUpQueue(900);
  phone.interceptRoute('/entries', (request, forward) =>
    phone.getUploads().length <= 2 ? interceptor() : forward(request),
  );
  await clock.advanceTime(2 * MINUTE_MS);
  expect(phone.getBatchSizes().slice(0, 3)).toEqual(sizes);
  expect(phone.getCounts().sent).toBe(900);
});

test("a proxy's size limit delays nothing", async () => {
  const { phone, clock } = await setUpQueue(100);
  phone.interceptRoute('/entries', async (request, forward) =>
    request.body.length > 5_000 ? createHtmlResponse(413) : forward(request),
  );
  await clock.advanceTime(1_000);
  expect(phone.getCounts()).toEqual({ sent: 100, waiting: 0, failed: 0 });
});

test('a revision that makes the server fail is isolated from the others', async () => {
  const { phone, clock } = await setUpQueue(40);
  phone.interceptRoute('/entries', async (request, forward) =>
    request.body.includes('"value":17,') ? createErrorResponse('internal_error') : forward(request),
  );
  await clock.advanceTime(45 * MINUTE_MS);
  expect(await phone.getUnsent()).toMatchObject([{ revision: { value: 17 }, syncState: 'failed' }]);
});

test('a long queue sends a failing server about one request a second', async () => {
  const { phone, clock } = await setUpQueue(1_500);
  phone.interceptRoute('/entries', async () => createErrorResponse('internal_error'));
  await clock.advanceTime(20_000);
  expect(phone.getUploads().length).toBeLessThanOrEqual(30);
  phone.interceptor = null;
  await clock.advanceTime(10_000);
  expect(phone.getCounts().sent).toBe(1_500);
});

test('entries that each timed out alone upload in growing batches once the server answers', async () => {
  const { phone, clock } = await setUpPhone();
  phone.interceptRoute('/entries', hangRequest);
  for (let value = 0; value < 100; value++) {
    phone.organisation.session.recordActivity();
    await phone.saveHeight(value);
    await clock.advanceTime(MINUTE_MS);
  }
  phone.interceptor = null;
  phone.requests.length = 0;
  await phone.organisation.sync.retryNow();
  await clock.advanceTime(11 * MINUTE_MS);
  expect(phone.getCounts().sent).toBe(100);
  expect(phone.getBatchSizes().length).toBeLessThanOrEqual(15);
});
