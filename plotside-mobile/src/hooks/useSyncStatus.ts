import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncStatus } from '../services/sync/sync-status';
import { useOrganisation } from './useServices';

/** Re-renders only when the selection changes by shallow comparison. */
export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useOrganisation().sync.store, useShallow(selector));
}
