import jpeg from 'jpeg-js';
import { expect, test } from './support/capture-fixtures.ts';

test('a photo taken while the system kills the app returns with its plot, and arrives at 2048 px', async ({
  phone,
  capture,
  organisation,
  expectServerEntries,
}) => {
  await phone.setStandIn('camera', { outcome: 'process-death' });
  await capture.openForm('203', 'Photo');
  await phone.checkScreen('photo-permission');
  await phone.tapButton('Allow camera');

  await phone.unlock();
  await capture.resumeDraft('203');
  await expect(phone.getButton('View photo').locator('img')).toBeVisible();
  await phone.checkScreen('photo');
  await capture.savePhoto('Rust focus');

  const [entry] = await expectServerEntries([
    { labels: ['203'], kind: 'photo', text: 'Rust focus' },
  ]);
  const { width, height } = jpeg.decode(await organisation.admin.getMedia(entry.mediaIds[0]));
  expect(Math.max(width, height)).toBe(2048);
});

test('the photo form copes with a denied or cancelled camera, low storage and a retake', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await phone.setStandIn('camera', { permission: 'denied' });
  await capture.openForm('101', 'Photo');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.checkScreen('photo-denied');
  await phone.setStandIn('camera', { permission: 'granted', outcome: 'cancel' });
  await phone.suspendApp();
  await capture.expectClosed();

  await phone.setStandIn('camera', { outcome: 'photo' });
  await phone.setStandIn('phone', { freeBytes: 0 });
  await phone.tapButton('Photo');
  await phone.expectText('The phone’s storage is full. Free some space and try again.');
  await phone.setStandIn('phone', { freeBytes: 300e6 });
  await phone.tapButton('Take photo');
  const preview = phone.getButton('View photo').locator('img').last();
  const firstUri = await preview.getAttribute('src');
  await phone.expectText(/^Only 300 MB of storage is free/);
  await phone.checkScreen('photo-low-storage');

  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await capture.getField('Caption (optional)').fill('From the south');
  await phone.tapButton('Retake');
  await expect(preview).not.toHaveAttribute('src', firstUri);
  await capture.save();
  await expectServerEntries([
    { labels: ['101'], text: 'From the south', mediaIds: [expect.any(String)] },
  ]);
});
