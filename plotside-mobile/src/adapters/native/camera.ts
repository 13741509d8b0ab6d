import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { Camera } from '../camera';
import { toPermissionStatus } from './permission';

function getPhotoUri(result: ImagePicker.ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export function createNativeCamera(): Camera {
  let previousPhoto: File | null = null;
  return {
    getPermission: () => ImagePicker.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync().then(toPermissionStatus),
    takePhoto: async () => {
      // The picker leaves each full-size original in the cache, where a day's photos fill gigabytes.
      if (previousPhoto?.exists) previousPhoto.delete();
      const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 1 });
      const uri = getPhotoUri(result);
      previousPhoto = uri === null ? null : new File(uri);
      return uri;
    },
    getPendingPhoto: async () => {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? getPhotoUri(result) : null;
    },
  };
}
