import { computePolygonCentre, planShift } from '@plotside/core';
import { createTargetService } from '@plotside/mobile/src/services/map/target.service';
import {
  applyShift,
  loadPassReview,
  selectRun,
} from '@plotside/mobile/src/services/scoring/pass-review';
import { createProgressTracker } from '@plotside/mobile/src/services/scoring/progress-tracker';
import {
  connectPosition,
  connectTarget,
} from '@plotside/mobile/src/services/scoring/scoring-connections';
import { getRunPreference } from '@plotside/mobile/src/services/scoring/scoring-preferences';
import { toggleSetupOrder } from '@plotside/mobile/src/services/scoring/scoring-setup';
import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createScoringPhone, TRIAL_ID } from './scoring-fixture.ts';

describe('the set-up', () => {
  const getOrder = ({ route, firstPlot }) =>
    route.plots
      .slice(route.plots.indexOf(firstPlot))
      .map(({ label }) => label)
      .join(' ');

  it('starts at the card’s plot, or else at the nearest corner', async () => {
    const { createSetup, findPlot } = await createScoringPhone();
    const position = computePolygonCentre(findPlot('203').polygon);
    expect(getOrder(createSetup())).toBe('101 102 103 104 204 203 202 201');
    expect(getOrder(createSetup({ position }))).toBe('204 203 202 201 101 102 103 104');
    expect(getOrder(createSetup({ position, targetPlot: findPlot('102') }))).toBe(
      '102 103 104 204 203 202 201 101',
    );
  });

  it('reverses from the opposite corner, or on the spot in mid-range', async () => {
    const { createSetup, findPlot, trial } = await createScoringPhone();
    const toggle = (setup, ...options) =>
      getOrder(
        options.reduce((current, option) => toggleSetupOrder(trial.plots, current, option), setup),
      );
    expect(toggle(createSetup(), 'isSerpentine')).toBe('101 102 103 104 201 202 203 204');
    expect(toggle(createSetup(), 'isFirstPassReversed')).toBe('104 103 102 101 201 202 203 204');
    expect(toggle(createSetup(), 'isFirstPassReversed', 'isPassOrderReversed')).toBe(
      '204 203 202 201 101 102 103 104',
    );
    expect(toggle(createSetup({ targetPlot: findPlot('103') }), 'isFirstPassReversed')).toBe(
      '103 102 101 201 202 203 204 104',
    );
  });

  it('carries on today’s unfinished run with its traits, but not another day’s or trait’s', async () => {
    const fixture = await createScoringPhone();
    const itemKeys = ['trait/lodging', 'photo'];
    await fixture.start({ itemKeys });
    await fixture.tap('1', 'skip');
    await fixture.scoring.stopScoring();
    const preference = getRunPreference(fixture.environment.members[0].id, TRIAL_ID);
    const lastRun = fixture.phone.organisation.preferences.getValue(preference);
    const summarise = (defaults) => {
      const { firstPlot, plan } = fixture.createSetup({ lastRun, ...defaults });
      return [firstPlot.label, plan.itemKeys];
    };
    expect(summarise()).toEqual(['102', itemKeys]);
    expect(summarise({ today: '2030-01-01' })).toEqual(['101', itemKeys]);
    expect(summarise({ stickyTrait: fixture.trial.getTrait('height') })).toEqual([
      '101',
      ['trait/height'],
    ]);
  });

  it('keeps the direction of a return pass when it carries on from another of its plots', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap(...'1234', 'confirm-turn', '5');
    await fixture.scoring.stopScoring();
    const preference = getRunPreference(fixture.environment.members[0].id, TRIAL_ID);
    const lastRun = fixture.phone.organisation.preferences.getValue(preference);
    const targetPlot = fixture.findPlot('202');
    expect(getOrder(fixture.createSetup({ lastRun, targetPlot }))).toBe('202 201');
  });
});

describe('the out-of-step review', () => {
  async function shiftFrom(fixture, label, direction) {
    const { entries } = fixture.phone.organisation;
    const { run } = fixture.scoring.store.getState();
    const plotId = fixture.findPlot(label).id;
    const recorderId = fixture.environment.members[0].id;
    const plots = await loadPassReview(entries, run, { recorderId, plotId, passCount: 1 });
    const shiftRun = selectRun(
      plots,
      null,
      plots.findIndex((plot) => plot.plotId === plotId),
    );
    await applyShift(entries, fixture.scoring, run, planShift(plots, { ...shiftRun, direction }));
  }

  it('moves values back after a plot was scored twice, and asks for the plot left empty', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('1', '2', '2', '3');
    await shiftFrom(fixture, '103', 'back');
    expect(await fixture.listValues()).toEqual(['101=1', '102=2', '102=2', '103=3']);
    expect([fixture.getLabel(), fixture.getState().session.isTurnPending]).toEqual(['104', true]);
  });

  it('leaves a colleague’s values and other traits where they are', async () => {
    const fixture = await createScoringPhone();
    await fixture.restart(fixture.environment.members[1]);
    await fixture.start();
    await fixture.tap('skip', '9');
    await fixture.restart();
    await fixture.start({ itemKeys: ['trait/height'] });
    fixture.scoring.submitText('80');
    await fixture.start();
    await fixture.tap('2', 'skip', '4', '5');
    await shiftFrom(fixture, '101', 'forward');
    expect(await fixture.listValues()).toEqual(['101=80', '102=2', '102=9', '104=4', '204=5']);
  });

  it('moves one’s own value from a plot that a colleague has scored since', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('2', '3');
    await fixture.restart(fixture.environment.members[1]);
    await fixture.start();
    await fixture.tap('9');
    await fixture.restart();
    await shiftFrom(fixture, '101', 'forward');
    expect(await fixture.listValues()).toEqual(['101=9', '102=2', '103=3']);
  });

  it('moves nothing if the write fails', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('1', '3');
    fixture.phone.disk.isFull = true;
    await expect(shiftFrom(fixture, '102', 'forward')).rejects.toThrow();
    fixture.phone.disk.isFull = false;
    expect([fixture.getLabel(), await fixture.listValues()]).toEqual(['103', ['101=1', '102=3']]);
  });
});

describe('the map', () => {
  it('shows the panel’s plot, passes a tap on, and gives way to a gathered set', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    const target = createTargetService();
    const disconnect = connectTarget(fixture.scoring.runner, target, fixture.trial.getPlot);
    const getTarget = () => {
      const { source, plots } = target.store.getState().target;
      return `${source} ${plots[0].label}`;
    };
    target.tapPlot(fixture.findPlot('203'));
    expect([getTarget(), fixture.getLabel()]).toEqual(['tapped 203', '203']);
    await fixture.tap('5');
    target.gatherPlots([fixture.findPlot('101')]);
    expect(getTarget()).toBe('gathered 101');
    target.clearSelection();
    expect(getTarget()).toBe('order 202');
    disconnect();
    expect(getTarget()).toBe('tapped 202');
  });

  it('follows the position after 1 s, without a further fix', async () => {
    const fixture = await createScoringPhone();
    await fixture.start({ isFollowingPosition: true });
    const positionStore = createStore(() => ({ proposedPlot: fixture.findPlot('203') }));
    connectPosition(fixture.scoring.runner, positionStore, fixture.clock);
    await fixture.clock.advanceTime(999);
    expect(fixture.getLabel()).toBeUndefined();
    await fixture.clock.advanceTime(1);
    expect(fixture.getLabel()).toBe('203');
    positionStore.setState({ proposedPlot: null });
    expect(fixture.getLabel()).toBeUndefined();
  });

  it('counts a save by looking at its plot alone', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('1', '2');
    const [{ live, trait }] = fixture.scoring.store.getState().run.items;
    const getPlot = vi.fn(fixture.trial.getPlot);
    const getProgress = createProgressTracker(live, trait, '', getPlot);
    expect(getProgress().completeCount).toBe(2);
    getPlot.mockClear();
    await fixture.tap('3');
    expect(getProgress().completeCount).toBe(3);
    expect(getPlot).toHaveBeenCalledTimes(1);
    await fixture.tap('undo', 'undo');
    expect(getProgress().completeCount).toBe(1);
  });
});
