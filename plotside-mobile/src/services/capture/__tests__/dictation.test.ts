import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { createNativeDictation } from '../../../adapters/native/dictation';
import { createDictationService } from '../dictation.service';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

async function startDictation({
  text = '',
  deviceLocale = 'en-GB',
  isAvailable = true,
  locales = [],
  installedLocales = [],
} = {}) {
  const listeners = new Map();
  Object.assign(recogniser, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    isRecognitionAvailable: () => isAvailable,
    getSupportedLocales: async () => ({ locales, installedLocales }),
    addListener: (eventName, listener) => {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  const adapter = createNativeDictation();
  const note = { text };
  const service = createDictationService(
    {
      ...adapter,
      getCapabilities: async () => ({ ...(await adapter.getCapabilities()), deviceLocale }),
    },
    { getText: () => note.text, setText: (nextText) => (note.text = nextText) },
  );
  await service.startListening();
  const emitEvent = (eventName, event) => listeners.get(eventName)?.(event);
  const emitResult = (transcript, isFinal) =>
    emitEvent('result', { results: [{ transcript }], isFinal });
  return { service, note, emitEvent, emitResult };
}

test('interim results replace each other, and final ones accumulate after the typed text', async () => {
  const { note, emitResult } = await startDictation({ text: 'Thin stand.' });
  emitResult('Slug dam', false);
  expect(note.text).toBe('Thin stand. Slug dam');
  emitResult('Slug damage.', true);
  emitResult(' North', false);
  emitResult(' North edge.', true);
  expect(note.text).toBe('Thin stand. Slug damage. North edge.');
});

test('stopping takes the final correction and reports no failure', async () => {
  const { service, note, emitEvent, emitResult } = await startDictation();
  emitResult('Rest', false);
  service.stopListening();
  emitResult('Rust', true);
  emitEvent('error', { error: 'client' });
  expect(note.text).toBe('Rust');
  expect(service.store.getState()).toEqual({ isListening: false, failure: null });
});

test('after an abort, a late result cannot overwrite typed text', async () => {
  const { service, note, emitResult } = await startDictation();
  note.text = 'Typed';
  service.abortListening();
  emitResult('Spoken', true);
  expect(note.text).toBe('Typed');
  expect(recogniser.abort).toHaveBeenCalledTimes(1);
});

test('an error without an end event ends listening and keeps the words heard so far', async () => {
  const { service, note, emitEvent, emitResult } = await startDictation();
  emitResult('Lodged at', false);
  emitEvent('error', { error: 'network' });
  expect(note.text).toBe('Lodged at');
  expect(service.store.getState()).toEqual({ isListening: false, failure: 'network' });
});

test.each([
  [{ deviceLocale: 'en-GB', installedLocales: ['en-US', 'en-GB'] }, 'en-GB', true],
  [{ deviceLocale: 'en-CZ', installedLocales: ['cs-CZ', 'en-AE', 'en-US'] }, 'en-US', true],
  [
    { deviceLocale: 'de-IT', installedLocales: ['de-AT', 'de-DE'], isAvailable: false },
    'de-DE',
    true,
  ],
  [{ deviceLocale: 'cs-SK', installedLocales: ['en-US'], locales: ['cs-CZ'] }, 'cs-CZ', false],
  [{ deviceLocale: 'sw-KE' }, 'sw-KE', false],
])(
  'a phone with %j recognises %s, on-device: %s',
  async (capabilities, lang, requiresOnDeviceRecognition) => {
    await startDictation(capabilities);
    expect(recogniser.start.mock.calls).toMatchObject([[{ lang, requiresOnDeviceRecognition }]]);
  },
);

test('a phone without a recogniser reports that dictation is unavailable', async () => {
  const { service } = await startDictation({ isAvailable: false });
  expect(recogniser.start).not.toHaveBeenCalled();
  expect(service.store.getState()).toEqual({ isListening: false, failure: 'unavailable' });
});
