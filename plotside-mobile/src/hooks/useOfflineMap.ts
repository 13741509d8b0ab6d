import type { Trial } from '@plotside/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  computeOfflineMapStatus,
  type OfflineMapState,
  type OfflineMapStatus,
} from '../services/map/offline-map-status';
import type { OfflineMapService } from '../services/map/offline-map.service';
import { createRequiredContext } from '../utils/required-context';

export const [OfflineMapServiceProvider, useOfflineMapService] =
  createRequiredContext<OfflineMapService>('OfflineMapService');

export function useOfflineMapStatus(trial: Trial): OfflineMapStatus {
  return useStore(
    useOfflineMapService().store,
    useShallow((state: OfflineMapState) => computeOfflineMapStatus(state, trial)),
  );
}
