import { useCallback, useEffect, useState } from 'react';
import type { PermissionProvider, PermissionStatus } from '../adapters/permission';
import { useAdapters } from './useAdapters';

export interface PermissionState {
  /** Null until the first read completes. */
  status: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

/** Tracks a permission, and reads it again when the user returns from the system settings. */
export function usePermission(provider: PermissionProvider): PermissionState {
  const { lifecycle } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => void provider.getPermission().then(setStatus);
    refreshStatus();
    return lifecycle.subscribe((isForeground) => isForeground && refreshStatus());
  }, [lifecycle, provider]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await provider.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [provider]);

  return { status, requestPermission };
}
