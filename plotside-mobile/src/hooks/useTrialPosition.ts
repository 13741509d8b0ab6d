import { useStore } from 'zustand';
import type {
  TrialPositionService,
  TrialPositionState,
} from '../services/position/trial-position.service';
import { createRequiredContext } from '../utils/required-context';

export const [TrialPositionServiceProvider, useTrialPositionService] =
  createRequiredContext<TrialPositionService>('TrialPosition');

/** `fix` changes up to ten times a second, so select it only in the component that draws it. */
export function useTrialPosition<Slice>(selector: (state: TrialPositionState) => Slice): Slice {
  return useStore(useTrialPositionService().store, selector);
}
