import { useStore } from 'zustand';
import type { TargetService, TargetState } from '../services/map/target.service';
import { createRequiredContext } from '../utils/required-context';

export const [TargetServiceProvider, useTargetService] =
  createRequiredContext<TargetService>('TargetService');

export function useTarget<Slice>(selector: (state: TargetState) => Slice): Slice {
  return useStore(useTargetService().store, selector);
}
