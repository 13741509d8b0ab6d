import { useStore } from 'zustand';
import { getOptionsPreference, type ScoringOptions } from '../services/scoring/scoring-preferences';
import type { ScoringService } from '../services/scoring/scoring.service';
import type { RunnerState } from '../services/scoring/session-runner';
import { createRequiredContext } from '../utils/required-context';
import { usePreference } from './usePreference';
import { useRecorder } from './useServices';

export const [ScoringServiceProvider, useScoringService] =
  createRequiredContext<ScoringService>('ScoringService');

export function useRunnerState<Slice>(selector: (state: RunnerState) => Slice): Slice {
  return useStore(useScoringService().runner.store, selector);
}

export function useScoringOptions(): [ScoringOptions, (options: ScoringOptions) => void] {
  return usePreference(getOptionsPreference(useRecorder().id));
}
