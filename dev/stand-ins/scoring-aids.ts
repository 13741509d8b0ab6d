import type { ScreenWake } from '@plotside/mobile/src/adapters/screen-wake';
import type { Speech } from '@plotside/mobile/src/adapters/speech';
import type { SimulatedPhone } from './simulated-phone.ts';

/** Records each text, and passes it on to the browser's own voice. */
export function createSimulatedSpeech(phone: SimulatedPhone, speech: Speech): Speech {
  return {
    speakText: (text) => {
      phone.setState({ spokenText: text });
      return speech.speakText(text);
    },
  };
}

export function createSimulatedScreenWake(phone: SimulatedPhone): ScreenWake {
  return { setScreenAwake: async (isScreenKeptAwake) => phone.setState({ isScreenKeptAwake }) };
}
