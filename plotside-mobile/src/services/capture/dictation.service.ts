import { createStore } from 'zustand/vanilla';
import type {
  Dictation,
  DictationCapabilities,
  DictationFailure,
  Recognition,
  RecognitionOptions,
} from '../../adapters/dictation';
import type { ReadonlyStore } from '../service-context';

export interface DictationState {
  isListening: boolean;
  failure: DictationFailure | null;
}

/** The text that speech is appended to. */
export interface DictationTarget {
  getText(): string;
  setText(text: string): void;
}

export interface DictationService {
  store: ReadonlyStore<DictationState>;
  /** Writes interim results too, so that a save or a lock in mid-sentence loses nothing. */
  startListening(): Promise<void>;
  /** Lets the recogniser correct its last words. */
  stopListening(): void;
  /** Leaves the text exactly as it is, and clears `failure`. */
  abortListening(): void;
}

/** A phone's locale can pair a language with any region (`en-CZ`), so the language suffices. */
function matchLocale(deviceLocale: string, locales: readonly string[]): string | undefined {
  const language = deviceLocale.split('-')[0]!;
  const preferredLocales = [
    deviceLocale,
    `${language}-${language.toUpperCase()}`,
    `${language}-US`,
  ];
  return (
    preferredLocales.find((locale) => locales.includes(locale)) ??
    locales.find((locale) => locale.split('-')[0] === language)
  );
}

/** Prefers on-device recognition, since there is rarely signal. Null if there is no recogniser. */
function selectRecognition(capabilities: DictationCapabilities): RecognitionOptions | null {
  const { isRecogniserAvailable, deviceLocale, supportedLocales, onDeviceLocales } = capabilities;
  const onDeviceLocale = matchLocale(deviceLocale, onDeviceLocales);
  if (onDeviceLocale) return { locale: onDeviceLocale, isOnDevice: true };
  if (!isRecogniserAvailable) return null;
  return { locale: matchLocale(deviceLocale, supportedLocales) ?? deviceLocale, isOnDevice: false };
}

function appendTranscript(text: string, transcript: string): string {
  return `${text}${/\S$/.test(text) ? ' ' : ''}${transcript.trim()}`;
}

export function createDictationService(
  dictation: Dictation,
  target: DictationTarget,
): DictationService {
  const store = createStore<DictationState>(() => ({ isListening: false, failure: null }));
  let recognition: Recognition | null = null;

  function abortListening(): void {
    recognition?.abort();
    recognition = null;
    store.setState({ isListening: false, failure: null });
  }

  function startRecognition(options: RecognitionOptions): void {
    const initialText = target.getText();
    let finalText = initialText;
    recognition = dictation.startRecognition(options, {
      onResult: (transcript, isFinal) => {
        if (!transcript.trim()) return;
        const text = appendTranscript(finalText, transcript);
        if (isFinal) finalText = text;
        target.setText(text);
      },
      onEnd: (failure) => {
        recognition = null;
        // Android reports an error for a requested stop, and for the silence after speech.
        const isExpected =
          !store.getState().isListening ||
          (failure === 'no-speech' && target.getText() !== initialText);
        store.setState({ isListening: false, failure: isExpected ? null : failure });
      },
    });
  }

  return {
    store,
    abortListening,
    startListening: async () => {
      abortListening();
      store.setState({ isListening: true });
      const options = selectRecognition(await dictation.getCapabilities());
      if (recognition || !store.getState().isListening) return;
      if (options) startRecognition(options);
      else store.setState({ isListening: false, failure: 'unavailable' });
    },
    stopListening: () => {
      store.setState({ isListening: false });
      recognition?.stop();
    },
  };
}
