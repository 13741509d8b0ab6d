import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  return { isGranted: response.granted, canRequest: response.canAskAgain };
}
