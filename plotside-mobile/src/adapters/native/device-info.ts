import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { DeviceInfo } from '../device-info';

export function getNativeDeviceInfo(): DeviceInfo {
  return {
    name: modelName ?? Platform.OS,
    platform: Platform.OS,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
