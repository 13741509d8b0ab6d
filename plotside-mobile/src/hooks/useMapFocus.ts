import { useStore } from 'zustand';
import type { MapFocusService, MapFocusState } from '../services/map/map-focus.service';
import { createRequiredContext } from '../utils/required-context';

export const [MapFocusServiceProvider, useMapFocusService] =
  createRequiredContext<MapFocusService>('MapFocusService');

export function useMapFocus<Slice>(selector: (state: MapFocusState) => Slice): Slice {
  return useStore(useMapFocusService().store, selector);
}
