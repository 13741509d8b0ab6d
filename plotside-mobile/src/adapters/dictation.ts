import type { PermissionProvider } from './permission';

export type DictationFailure = 'unavailable' | 'language' | 'network' | 'no-speech' | 'interrupted';

/** Locales are BCP 47 tags. Android lists none before version 13. */
export interface DictationCapabilities {
  isRecogniserAvailable: boolean;
  deviceLocale: string;
  supportedLocales: readonly string[];
  /** The locales that can be recognised without a network. */
  onDeviceLocales: readonly string[];
}

export interface RecognitionOptions {
  locale: string;
  isOnDevice: boolean;
}

export interface RecognitionListener {
  /** `transcript` covers the speech since the last final result. */
  onResult(transcript: string, isFinal: boolean): void;
  /** The last call of a recognition. */
  onEnd(failure: DictationFailure | null): void;
}

export interface Recognition {
  /** Stops the microphone. A final result may still follow. */
  stop(): void;
  /** Stops the microphone, with no further call of the listener. */
  abort(): void;
}

export interface Dictation extends PermissionProvider {
  getCapabilities(): Promise<DictationCapabilities>;
  startRecognition(options: RecognitionOptions, listener: RecognitionListener): Recognition;
}
