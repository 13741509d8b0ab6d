import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type { Dictation, DictationFailure } from '../dictation';
import { toPermissionStatus } from './permission';

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  'language-not-supported': 'language',
  network: 'network',
  'no-speech': 'no-speech',
  'not-allowed': 'unavailable',
  'service-not-allowed': 'unavailable',
  'speech-timeout': 'no-speech',
};

export function createNativeDictation(): Dictation {
  return {
    getPermission: () => recogniser.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => recogniser.requestPermissionsAsync().then(toPermissionStatus),
    getCapabilities: async () => {
      // Some Android recognisers work but reject this query.
      const support = await recogniser.getSupportedLocales({}).catch(() => null);
      return {
        isRecogniserAvailable: recogniser.isRecognitionAvailable(),
        deviceLocale: Intl.DateTimeFormat().resolvedOptions().locale,
        supportedLocales: support?.locales ?? [],
        // iOS lists every locale here, and uses the network for one that it has no model for.
        onDeviceLocales: support?.installedLocales ?? [],
      };
    },
    startRecognition: ({ locale, isOnDevice }, listener) => {
      const removeListeners = (): void => subscriptions.forEach((item) => item.remove());
      const endRecognition = (failure: DictationFailure | null): void => {
        removeListeners();
        listener.onEnd(failure);
      };
      const subscriptions = [
        recogniser.addListener('result', ({ results: [result], isFinal }) => {
          if (result) listener.onResult(result.transcript, isFinal);
        }),
        // On iOS, no `end` follows the error of a recogniser that could not be created.
        recogniser.addListener('error', ({ error }) =>
          endRecognition(FAILURES[error] ?? 'interrupted'),
        ),
        recogniser.addListener('end', () => endRecognition(null)),
      ];
      recogniser.start({
        lang: locale,
        requiresOnDeviceRecognition: isOnDevice,
        continuous: true,
        interimResults: true,
        addsPunctuation: true,
        maxAlternatives: 1,
        iosTaskHint: 'dictation',
        // The default mode, `measurement`, stays set and makes the spoken read-back quiet.
        iosCategory: {
          category: 'playAndRecord',
          categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
          mode: 'default',
        },
      });
      return {
        stop: () => recogniser.stop(),
        abort: () => {
          removeListeners();
          recogniser.abort();
        },
      };
    },
  };
}
