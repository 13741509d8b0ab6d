import { expect, test } from './support/capture-fixtures.ts';

test('a sample gets a code and the last type, and the office’s status reaches the phone', async ({
  phone,
  capture,
  plotDetail,
  organisation,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Sample');
  const firstCode = await capture.getField('Sample code').inputValue();
  expect(firstCode).toMatch(/^\w+-0001$/);
  await phone.suspendApp(11 * 60_000);
  await phone.unlock();
  await expect(phone.getButton(/^Continue/)).toHaveCount(2);
  await capture.resumeDraft('101');
  await capture.saveButton.click();
  await phone.expectText('Say what the sample is.');
  await capture.getOption('Leaf').click();
  await capture.getField('Lab request (optional)').fill('Nitrogen');
  await phone.checkScreen('sample');
  await capture.save();

  await capture.openForm('102', 'Sample');
  await expect(capture.getField('Sample code')).toHaveValue(/-0002$/);
  await capture.getField('Sample code').fill(firstCode);
  await phone.expectText('This code is already in use');
  await phone.checkScreen('sample-duplicate');
  await capture.save();
  const sample = { sampleCode: firstCode, sampleType: 'Leaf', status: 'collected' };
  const [entry] = await expectServerEntries([
    { labels: ['101'], sample: { ...sample, labRequest: 'Nitrogen' } },
    { labels: ['102'], sample },
  ]);

  await plotDetail.openPlot('101');
  await plotDetail.expectEntry(firstCode, ['Leaf · Lab request: Nitrogen', 'Collected']);
  await organisation.admin.setSampleStatus(entry.id, 'received');
  await phone.suspendApp();
  await plotDetail.expectEntry(firstCode, ['Received']);
});

test('a keyboard scanner’s 000417 and Enter are one save, and the camera reads a bag too', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Sample');
  await phone.tapButton('Scan the bag');
  await phone.checkScreen('scanner-permission');
  await phone.setStandIn('barcodeScanner', { isCameraBusy: true });
  await phone.tapButton('Allow camera');
  await phone.expectText(/^The camera didn’t start/);
  await phone.setStandIn('barcodeScanner', { isCameraBusy: false });
  await phone.tapButton('Try again');
  await phone.checkScreen('scanner');
  await phone.setStandIn('barcodeScanner', { barcode: '000416' });
  await expect(capture.getField('Sample code')).toHaveValue('000416');
  await capture.saveSample({ type: 'Flag leaf' });

  await capture.openForm('102', 'Sample');
  await capture.sendScannerKeys('000417');
  await capture.expectClosed();

  await capture.openForm('103', 'Sample');
  await capture.sendScannerKeys('000417');
  await phone.expectText('This code is already in use');
  await capture.getField('Sample code').selectText();
  await capture.sendScannerKeys('000418');
  await capture.expectClosed();
  await expectServerEntries(
    ['000416', '000417', '000418'].map((sampleCode, index) => ({
      labels: [`10${index + 1}`],
      sample: { sampleCode, sampleType: 'Flag leaf' },
    })),
  );
});
