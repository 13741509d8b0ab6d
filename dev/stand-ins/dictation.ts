import type { Clock } from '@plotside/mobile/src/adapters/clock';
import type { Dictation } from '@plotside/mobile/src/adapters/dictation';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createSimulatedPermission,
  type SimulatedPermissionState,
} from './position/simulated-permission.ts';
import type { SimulatedPhone } from './simulated-phone.ts';

const LOCALE = 'en-GB';
const WORD_INTERVAL_MS = 200;

export interface SimulatedDictationState extends SimulatedPermissionState {
  recogniser: 'on-device' | 'network-only' | 'none';
  /** What the recorder says each time the microphone opens. */
  speech: string;
  isMicrophoneOpen: boolean;
}

export interface SimulatedDictation extends Dictation {
  store: StoreApi<SimulatedDictationState>;
}

/** Yields `speech` word by word as interim results, then as a final one. */
export function createSimulatedDictation(phone: SimulatedPhone, clock: Clock): SimulatedDictation {
  const store = createStore<SimulatedDictationState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    recogniser: 'on-device',
    speech: 'Slug damage along the north edge.',
    isMicrophoneOpen: false,
  }));
  return {
    store,
    ...createSimulatedPermission(store),
    getCapabilities: async () => ({
      isRecogniserAvailable: store.getState().recogniser !== 'none',
      deviceLocale: LOCALE,
      supportedLocales: [LOCALE],
      onDeviceLocales: store.getState().recogniser === 'on-device' ? [LOCALE] : [],
    }),
    startRecognition: ({ isOnDevice }, listener) => {
      const words = store.getState().speech.split(' ').filter(Boolean);
      let cancelTimer = clock.startTimer(() => emitWords(1), WORD_INTERVAL_MS);
      store.setState({ isMicrophoneOpen: true });

      function closeMicrophone(): void {
        cancelTimer();
        store.setState({ isMicrophoneOpen: false });
      }

      const endRecognition: typeof listener.onEnd = (failure) => {
        closeMicrophone();
        listener.onEnd(failure);
      };

      function emitWords(wordCount: number): void {
        if (!isOnDevice && phone.getState().isAirplaneMode) return endRecognition('network');
        if (words.length === 0) return endRecognition('no-speech');
        const isFinal = wordCount === words.length;
        if (!isFinal)
          cancelTimer = clock.startTimer(() => emitWords(wordCount + 1), WORD_INTERVAL_MS);
        listener.onResult(words.slice(0, wordCount).join(' '), isFinal);
      }

      return { stop: () => endRecognition(null), abort: closeMicrophone };
    },
  };
}
