import * as ImagePicker from 'expo-image-picker';
import type { Camera } from '../camera';
import { toPermissionStatus } from './permission';

function getPhotoUri(result: ImagePicker.ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export function createNativeCamera(): Camera {
  return {
    getPermission: () => ImagePicker.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync().then(toPermissionStatus),
    takePhoto: () =>
      ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 1 }).then(getPhotoUri),
    getPendingPhoto: async () => {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? getPhotoUri(result) : null;
    },
  };
}
