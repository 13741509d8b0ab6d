import type { Plot } from '@plotside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../types/subscription';
import type { TrialPositionService } from '../position/trial-position.service';
import type { MapFocus } from './camera-controller';
import type { TargetService } from './target.service';

/**
 * `paused` (by a drag) and `suspended` (by showing a plot, until that is saved or deselected) stop
 * the camera only. `off` also stops proposals.
 */
export type FollowMode = 'on' | 'paused' | 'suspended' | 'off';

export interface MapFocusState {
  followMode: FollowMode;
  /** What the camera shows while it does not follow the user. */
  requestedFocus: MapFocus | null;
}

export interface MapFocusService {
  store: StoreApi<MapFocusState>;
  setFollowMode(followMode: 'on' | 'off'): void;
  pauseFollowing(): void;
  /** Selects `plot` as a tap would, and brings it into view. */
  showPlot(plot: Plot): void;
  showPlots(plots: readonly Plot[]): void;
  /** Passes proposals on to the target until stopped. */
  connectPosition(positionStore: TrialPositionService['store']): Unsubscribe;
}

export function createMapFocusService(target: TargetService): MapFocusService {
  const store = createStore<MapFocusState>(() => ({ followMode: 'on', requestedFocus: null }));

  function setFollowMode(followMode: FollowMode): void {
    store.setState({ followMode, requestedFocus: null });
  }

  function interruptFollowing(followMode: FollowMode, requestedFocus: MapFocus | null): void {
    const isOff = store.getState().followMode === 'off';
    store.setState({ followMode: isOff ? 'off' : followMode, requestedFocus });
  }

  target.store.subscribe(({ tappedPlot, gatheredPlots }) => {
    const hasSelection = tappedPlot !== null || gatheredPlots.length > 0;
    if (!hasSelection && store.getState().followMode === 'suspended') setFollowMode('on');
  });

  return {
    store,
    setFollowMode,
    pauseFollowing: () => interruptFollowing('paused', null),
    showPlot(plot) {
      const isPaused = store.getState().followMode === 'paused';
      interruptFollowing(isPaused ? 'paused' : 'suspended', { kind: 'reveal', plot });
      target.selectPlot(plot);
    },
    showPlots: (plots) => interruptFollowing('paused', { kind: 'fit', plots }),
    connectPosition(positionStore) {
      function updateProposal(): void {
        const isOff = store.getState().followMode === 'off';
        const plot = isOff ? null : positionStore.getState().proposedPlot;
        if (plot !== target.store.getState().proposedPlot) target.setProposedPlot(plot);
      }
      const subscriptions = [
        positionStore.subscribe(updateProposal),
        store.subscribe(updateProposal),
      ];
      updateProposal();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
