import { speak, stop } from 'expo-speech';
import type { Speech } from '../speech';

export function createNativeSpeech(): Speech {
  return {
    speakText: async (text) => {
      await stop();
      speak(text, { language: 'en' });
    },
  };
}
