import { COLLEAGUE, HOLDER } from './pages/phone.ts';
import { EMPTY_TRIAL, expect, test } from './support/capture-fixtures.ts';

const LOCKING_INACTIVITY_MS = 11 * 60_000;

test('acceptance 2: each note carries the name of the recorder who saved it', async ({
  phone,
  capture,
  plotDetail,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Note');
  await capture.saveNote('Even emergence');
  await phone.switchRecorder();
  await phone.addRecorder(COLLEAGUE, HOLDER);
  await phone.unlock(COLLEAGUE);
  await phone.openTrial(EMPTY_TRIAL.id);
  await capture.openForm('101', 'Note');
  await capture.saveNote('Rabbits at the east end');

  await plotDetail.openPlot('101');
  await plotDetail.expectEntry('Even emergence', [HOLDER.name]);
  await plotDetail.expectEntry('Rabbits', [COLLEAGUE.name]);
  await expect(plotDetail.getMenuButton('Rabbits')).toBeVisible();
  await expect(plotDetail.getMenuButton('Even emergence')).toBeHidden();
  await expectServerEntries([{ recorderName: HOLDER.name }, { recorderName: COLLEAGUE.name }]);
});

test('a draft survives the lock and a restart, and is discarded only after a question', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await capture.openForm('104', 'Note');
  await capture.getField('Note').fill('Wheel track');
  await phone.suspendApp(LOCKING_INACTIVITY_MS);
  await phone.unlock();
  await phone.openTrial(EMPTY_TRIAL.id);
  await capture.openForm('104', 'Note');
  await expect(capture.getField('Note')).toHaveValue('Wheel track');

  await phone.restart();
  await phone.unlock();
  await capture.resumeDraft('104');
  await phone.tapButton('Back');
  await phone.checkScreen('discard-question');
  await phone.tapButton('Keep editing');
  await capture.save();

  await capture.openForm('105', 'Note');
  await capture.getField('Note').fill('Wrong plot');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await capture.openForm('105', 'Note');
  await capture.saveButton.click();
  await phone.expectText('Type or dictate the note.');
  await expectServerEntries([{ labels: ['104'], text: 'Wheel track' }]);
});

test('dictation adds to typed text without signal, and says why when it cannot work', async ({
  phone,
  capture,
  expectServerEntries,
}) => {
  await phone.setAirplaneMode(true);
  await phone.setStandIn('dictation', { speech: 'Slug damage.' });
  await capture.openForm('101', 'Note');
  await capture.getField('Note').fill('Thin stand.');
  await phone.tapButton('Dictate');
  await phone.checkScreen('note-permission');
  await phone.tapButton('Allow');
  await expect(capture.getField('Note')).toHaveValue('Thin stand. Slug damage.');
  await phone.checkScreen('note-listening');
  await phone.suspendApp();
  expect(await phone.getStandIn('dictation', 'isMicrophoneOpen')).toBe(false);

  await phone.setStandIn('dictation', { recogniser: 'network-only' });
  await phone.tapButton('Dictate');
  await phone.expectText(/^Without signal, dictation needs/);
  await phone.setStandIn('dictation', { recogniser: 'none' });
  await phone.tapButton('Dictate');
  await phone.expectText(/^Dictation isn’t available/);
  await phone.setStandIn('dictation', { permission: 'denied' });
  await phone.suspendApp();
  await phone.tapButton('Dictate');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.checkScreen('note-denied');

  await capture.getField('Note').press('End');
  await capture.getField('Note').pressSequentially(' Pellets');
  await capture.save();
  await phone.setAirplaneMode(false);
  await expectServerEntries([{ text: 'Thin stand. Slug damage. Pellets' }]);
});
