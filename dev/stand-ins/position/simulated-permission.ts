import type {
  PermissionProvider,
  PermissionStatus,
} from '@plotside/mobile/src/adapters/permission';

export interface SimulatedPermissionState {
  permission: 'undetermined' | 'granted' | 'denied';
  /** What the user answers when the system asks. */
  promptAnswer: 'granted' | 'denied';
}

export function createSimulatedPermission(store: {
  getState(): SimulatedPermissionState;
  setState(state: Pick<SimulatedPermissionState, 'permission'>): void;
}): PermissionProvider {
  async function getPermission(): Promise<PermissionStatus> {
    const { permission } = store.getState();
    return { isGranted: permission === 'granted', canRequest: permission !== 'denied' };
  }

  return {
    getPermission,
    requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptAnswer });
      return getPermission();
    },
  };
}
