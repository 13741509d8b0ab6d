import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWake } from '../screen-wake';

export function createNativeScreenWake(): ScreenWake {
  return {
    setScreenAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  };
}
