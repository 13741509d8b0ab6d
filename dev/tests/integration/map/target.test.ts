import { createMapFocusService } from '@plotside/mobile/src/services/map/map-focus.service';
import { createTargetService } from '@plotside/mobile/src/services/map/target.service';
import { beforeEach, describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { generatePlots } from '../../../support/generated-plots.ts';

const plots = generatePlots({ rowCount: 5, rangeCount: 1, plotWidthM: 2, plotLengthM: 6 });
let service;

function describeTarget() {
  const { target } = service.store.getState();
  return target && `${target.source} ${target.plots.map(({ label }) => label)}`;
}

beforeEach(() => {
  service = createTargetService();
});

describe('the target', () => {
  it('prefers a gathered set, then a tapped plot, then the proposal', () => {
    service.setProposedPlot(plots[0]);
    expect(describeTarget()).toBe('proposal 101');
    service.tapPlot(plots[2]);
    expect(describeTarget()).toBe('tapped 103');
    service.gatherPlots([plots[3]]);
    expect(describeTarget()).toBe('gathered 103,104');
    service.clearSelection();
    expect(describeTarget()).toBe('proposal 101');
  });

  it('stays on 101 while frozen, though the recorder walks into 102', () => {
    service.setProposedPlot(plots[0]);
    service.setFrozenTarget(service.store.getState().target);
    service.setProposedPlot(plots[1]);
    expect(describeTarget()).toBe('proposal 101');
    service.completeSave([plots[0]]);
    expect(describeTarget()).toBe('proposal 102');
  });

  it('is cleared by a save, which remembers the saved plots', () => {
    service.gatherPlots(plots.slice(0, 2));
    service.completeSave(plots.slice(0, 2));
    expect(service.store.getState()).toMatchObject({ target: null, savedPlots: plots.slice(0, 2) });
  });

  it('lets taps add to and remove from a gathered set, and ignores bare ground', () => {
    service.gatherPlots([plots[0], plots[1], plots[1]]);
    service.tapPlot(plots[2]);
    service.tapPlot(plots[0]);
    service.tapPlot(null);
    expect(describeTarget()).toBe('gathered 102,103');
  });

  it('drops the tapped plot on a tap on bare ground', () => {
    service.tapPlot(plots[0]);
    service.tapPlot(null);
    expect(describeTarget()).toBeNull();
  });

  it('keeps its identity while only a weaker candidate changes', () => {
    service.tapPlot(plots[0]);
    const { target } = service.store.getState();
    service.setProposedPlot(plots[1]);
    expect(service.store.getState().target).toBe(target);
  });
});

describe('follow-me', () => {
  it.each(['on', 'off', 'paused'])(
    'is %s again once a plot found by search is saved',
    (expectedMode) => {
      const mapFocus = createMapFocusService(service);
      mapFocus.store.setState({ followMode: expectedMode });
      mapFocus.connectPosition(createStore(() => ({ proposedPlot: plots[0] })));
      mapFocus.showPlot(plots[4]);
      expect(mapFocus.store.getState().followMode).not.toBe('on');
      service.completeSave([plots[4]]);
      expect(mapFocus.store.getState().followMode).toBe(expectedMode);
      expect(describeTarget()).toBe(expectedMode === 'off' ? null : 'proposal 101');
    },
  );
});
