import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  connectCaptures,
  connectPosition,
  connectTarget,
} from '../services/scoring/scoring-connections';
import { createScoringService, type ScoringService } from '../services/scoring/scoring.service';
import { useAdapters } from './useAdapters';
import { useOpenTrial } from './useOpenTrial';
import { useAppServices, useOrganisation, usePositionServices, useRecorder } from './useServices';
import { useTargetService } from './useTarget';
import { useTrialPositionService } from './useTrialPosition';

/** Creates the open trial's scoring service, and connects each run to the map and the device. */
export function useTrialScoring(): ScoringService {
  const { clock, haptics, speech, screenWake } = useAdapters();
  const { reportError } = useAppServices();
  const { entries, observations, preferences } = useOrganisation();
  const { getEntryPosition } = usePositionServices().position;
  const recorderId = useRecorder().id;
  const openTrial = useOpenTrial();
  const target = useTargetService();
  const positionStore = useTrialPositionService().store;
  const [scoring] = useState(() =>
    createScoringService({
      trialId: openTrial.trial.id,
      recorderId,
      clock,
      haptics,
      speech,
      entries,
      observations,
      preferences,
      getEntryPosition,
      reportError,
    }),
  );
  const { runner } = scoring;
  const run = useStore(scoring.store, (state) => state.run);
  const isScoring = run !== null;
  const isFollowingPosition = run?.plan.isFollowingPosition;

  useEffect(() => {
    scoring.loadTrial(openTrial).catch(reportError);
  }, [scoring, openTrial, reportError]);

  useLayoutEffect(() => {
    if (isScoring) return connectTarget(runner, target, openTrial.getPlot);
  }, [isScoring, runner, target, openTrial]);

  useEffect(() => {
    if (isFollowingPosition) return connectPosition(runner, positionStore, clock);
  }, [isFollowingPosition, runner, positionStore, clock]);

  useEffect(() => {
    if (run) return connectCaptures(runner, run.items, { recorderId, clock });
  }, [run, runner, recorderId, clock]);

  useEffect(() => {
    if (!isScoring) return;
    screenWake.setScreenAwake(true).catch(reportError);
    return () => void screenWake.setScreenAwake(false).catch(reportError);
  }, [isScoring, screenWake, reportError]);

  return scoring;
}
