import type { Camera } from '@plotside/mobile/src/adapters/camera';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { drawCropPicture } from './crop-picture.ts';
import {
  createSimulatedPermission,
  type SimulatedPermissionState,
} from './position/simulated-permission.ts';
import type { SimulatedPhone } from './simulated-phone.ts';

export interface SimulatedCameraState extends SimulatedPermissionState {
  /** How the camera closes. With `process-death`, the app restarts and the photo is pending. */
  outcome: 'photo' | 'cancel' | 'process-death';
  hasPendingPhoto: boolean;
}

export interface SimulatedCamera extends Camera {
  store: StoreApi<SimulatedCameraState>;
}

async function createPhotoUri(): Promise<string> {
  return URL.createObjectURL(await drawCropPicture());
}

export function createSimulatedCamera(phone: SimulatedPhone): SimulatedCamera {
  const store = createStore<SimulatedCameraState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    outcome: 'photo',
    hasPendingPhoto: false,
  }));
  return {
    store,
    ...createSimulatedPermission(store),
    takePhoto: async () => {
      const { outcome } = store.getState();
      if (outcome === 'process-death') {
        store.setState({ hasPendingPhoto: true });
        return new Promise<never>(() => location.assign('/'));
      }
      // On Android the camera is another app, which sends this one to the background.
      phone.setState({ isScreenLocked: true });
      const photoUri = outcome === 'photo' ? await createPhotoUri() : null;
      phone.setState({ isScreenLocked: false });
      return photoUri;
    },
    getPendingPhoto: async () => {
      if (!store.getState().hasPendingPhoto) return null;
      store.setState({ hasPendingPhoto: false });
      return createPhotoUri();
    },
  };
}
