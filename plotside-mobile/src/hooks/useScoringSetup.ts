import { getCalendarDay, type Plot } from '@plotside/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { MapFocus } from '../services/map/camera-controller';
import { getRunPreference } from '../services/scoring/scoring-preferences';
import {
  createDefaultSetup,
  startSetupAt,
  type ScoringSetup,
} from '../services/scoring/scoring-setup';
import { useAdapters } from './useAdapters';
import { useOpenTrial } from './useOpenTrial';
import { useOrganisation, useRecorder } from './useServices';
import { useStickyTrait } from './useStickyTrait';
import { useTargetService } from './useTarget';
import { useTrialPositionService } from './useTrialPosition';

/** With more plots in view, none is large enough to tap. */
const MAX_FRAMED_PLOT_COUNT = 300;

interface OpenSetup {
  setup: ScoringSetup;
  focus: MapFocus;
  /** The layout that `setup` was made for. */
  plots: readonly Plot[];
}

interface SetupControls {
  setup?: ScoringSetup;
  focus?: MapFocus;
  /** The plots still to be walked, to draw on the map. */
  routePlots?: readonly Plot[];
  openSetup(): void;
  changeSetup(setup: ScoringSetup): void;
  closeSetup(): void;
}

export function useScoringSetup(): SetupControls {
  const { clock } = useAdapters();
  const { preferences } = useOrganisation();
  const recorderId = useRecorder().id;
  const { trial, plots } = useOpenTrial();
  const stickyTrait = useStickyTrait().trait;
  const targetStore = useTargetService().store;
  const positionStore = useTrialPositionService().store;
  const [state, setState] = useState<OpenSetup | null>(null);
  const { setup, focus }: Partial<OpenSetup> = state?.plots === plots ? state : {};

  useEffect(() => {
    if (!state) return;
    return targetStore.subscribe(({ tappedPlot }, previous) => {
      if (!tappedPlot || tappedPlot === previous.tappedPlot) return;
      setState({ ...state, setup: startSetupAt(state.plots, state.setup.plan, tappedPlot) });
    });
  }, [state, targetStore]);

  const routePlots = useMemo(() => {
    if (!setup || setup.plan.isFollowingPosition) return undefined;
    return setup.route.plots.slice(setup.route.plots.indexOf(setup.firstPlot));
  }, [setup]);

  const closeSetup = useCallback(() => setState(null), []);

  function openSetup(): void {
    const { fix } = positionStore.getState();
    const defaultSetup = createDefaultSetup({
      plots,
      stickyTrait,
      lastRun: preferences.getValue(getRunPreference(recorderId, trial.id)),
      today: getCalendarDay(clock.getTimeMs()),
      targetPlot: targetStore.getState().target?.plots[0] ?? null,
      position: fix && !fix.isStale ? [fix.lon, fix.lat] : null,
    });
    const framedPlots = [
      defaultSetup.firstPlot,
      ...defaultSetup.route.plots.slice(0, MAX_FRAMED_PLOT_COUNT),
    ];
    setState({ setup: defaultSetup, focus: { kind: 'fit', plots: framedPlots }, plots });
  }

  return {
    setup,
    focus,
    routePlots,
    openSetup,
    changeSetup: (nextSetup) => setState(state && { ...state, setup: nextSetup }),
    closeSetup,
  };
}
