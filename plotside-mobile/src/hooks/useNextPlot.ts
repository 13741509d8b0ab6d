import { useEffect, useState } from 'react';
import type { Plot } from '@plotside/core';
import { createNextPlotPredictor } from '../services/scoring/scoring-setup';
import { getRunPreference } from '../services/scoring/scoring-preferences';
import { useOpenTrial } from './useOpenTrial';
import { useOrganisation, useRecorder } from './useServices';
import { useTargetService } from './useTarget';

/** The plot after the one that Entry capture saved on last, in the direction being walked. */
export function useNextPlot(): Plot | null {
  const { preferences } = useOrganisation();
  const recorderId = useRecorder().id;
  const { trial, plots, getPlot } = useOpenTrial();
  const targetStore = useTargetService().store;
  const [nextPlotId, setNextPlotId] = useState<string>();

  useEffect(() => {
    const runPreference = getRunPreference(recorderId, trial.id);
    const predictNextPlot = createNextPlotPredictor(plots, () =>
      preferences.getValue(runPreference),
    );
    return targetStore.subscribe(({ savedPlots }, previous) => {
      if (savedPlots === previous.savedPlots) return;
      const isOffered = savedPlots.length === 1 && !preferences.getValue(runPreference)?.isOpen;
      setNextPlotId(isOffered ? predictNextPlot(savedPlots[0]!)?.id : undefined);
    });
  }, [targetStore, preferences, recorderId, trial.id, plots]);

  const nextPlot = getPlot(nextPlotId ?? '');
  return nextPlot && !nextPlot.archived ? nextPlot : null;
}
