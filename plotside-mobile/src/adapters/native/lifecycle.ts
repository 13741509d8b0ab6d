import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../lifecycle';

/** iOS is `inactive` under a permission prompt or Control Centre, with the app still visible. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createNativeLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}
