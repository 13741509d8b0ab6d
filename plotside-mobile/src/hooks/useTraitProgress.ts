import { getRoundStartAt, type Trait } from '@plotside/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import type { LiveObservations } from '../services/entries/observation.service';
import { createProgressTracker, type LiveProgress } from '../services/scoring/progress-tracker';
import { useOpenTrial } from './useOpenTrial';
import { useRound } from './useRound';
import { useOrganisation } from './useServices';

const NO_PROGRESS = { subscribe: () => () => undefined, getProgress: () => null };

export function useTraitObservations(trait: Trait | null): UseQueryResult<LiveObservations> {
  const { observations } = useOrganisation();
  const trialId = useOpenTrial().trial.id;
  const subject = { trialId, kind: 'measurement', traitId: trait?.id ?? '' } as const;
  return useQuery({ ...observations.getObservationsQuery(subject), enabled: trait !== null });
}

/** The trait's current round, with a new identity after each change. Null until it has loaded. */
export function useTraitProgress(trait: Trait | null): LiveProgress | null {
  const { getPlot } = useOpenTrial();
  const observations = useTraitObservations(trait).data;
  const { startDay } = useRound(trait).round;
  const { subscribe, getProgress } = useMemo(
    () =>
      trait && observations
        ? {
            subscribe: observations.store.subscribe,
            getProgress: createProgressTracker(
              observations,
              trait,
              getRoundStartAt(startDay),
              getPlot,
            ),
          }
        : NO_PROGRESS,
    [observations, trait, startDay, getPlot],
  );
  return useSyncExternalStore(subscribe, getProgress);
}
