import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../__tests__/fixtures.ts';
import {
  createWalkingRoute,
  NO_POSITION_DWELL,
  reconcileSession,
  restoreSession,
  resumeAfterShift,
  scoringSessionSchema,
  trackPositionDwell,
} from '../index.ts';
import { createObservation, createScorer, EARS, HEIGHT, LODGING } from './scoring-fixtures.ts';

const createScored = (plotIds) =>
  plotIds.map((plotId) =>
    createObservation('1', { plotId, traitId: 'lodging', recorderId: 'ben' }),
  );

describe('the walking order', () => {
  it('asks for the plot at each turn, and takes no value until it is confirmed', () => {
    const scorer = createScorer([LODGING]);
    [...'123'].forEach((value) => scorer.tapValue(value));
    expect(scorer.session).toMatchObject({ isTurnPending: true, step: { plotId: '203' } });
    expect(scorer.tapValue('4').refusal).toBe('turn-pending');
    scorer.tap('confirm-turn');
    [...'456'].forEach((value) => scorer.tapValue(value));
    expect(scorer.getValues()).toEqual(['101=1', '102=2', '103=3', '203=4', '202=5', '201=6']);
    expect(scorer.tapValue('7').refusal).toBe('no-target');
    scorer.tap('previous');
    expect(scorer.getStep()).toBe('201 lodging 1');
  });

  it('skips recorded plots in both directions, but not those of this run', () => {
    const observations = createScored(['101', '103', '203']);
    const scorer = createScorer([LODGING], { observations, isSkippingRecorded: true });
    expect(scorer.getStep()).toBe('102 lodging 1');
    scorer.tapValue('5');
    expect(scorer.session).toMatchObject({ isTurnPending: true, step: { plotId: '202' } });
    scorer.tap('previous');
    expect(scorer.getStep()).toBe('102 lodging 1');
  });

  it('skips only the recorded traits of a partly recorded visit', () => {
    const options = { observations: createScored(['101']), isSkippingRecorded: true };
    expect(createScorer([LODGING, HEIGHT], options).getStep()).toBe('101 height 1');
  });

  it('steps back through subsamples, traits and plots', () => {
    const scorer = createScorer([LODGING, EARS]);
    scorer.tapValue('1');
    ['80', '81'].forEach(scorer.enterNumber);
    scorer.tap('skip');
    const steps = [1, 2, 3, 4].map(() => scorer.tap('previous') && scorer.getStep());
    expect(steps).toEqual(['101 ears 2', '101 ears 1', '101 lodging 1', '101 lodging 1']);
  });

  it('carries on from a tapped plot, and ignores the position', () => {
    const scorer = createScorer([LODGING]);
    scorer.send({ type: 'select-plot', plotId: '202' });
    scorer.send({ type: 'position', plotId: '102' });
    expect(scorer.session.source).toBe('tapped');
    scorer.tapValue('9');
    expect(scorer.getValues()).toEqual(['202=9']);
    expect(scorer.session).toMatchObject({ source: 'order', step: { plotId: '201' } });
  });

  it('asks about the plot after the last value once values have been shifted', () => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('1');
    expect(resumeAfterShift(scorer.session, scorer.context, '203')).toMatchObject({
      step: { plotId: '202' },
      isTurnPending: true,
      history: [],
    });
  });
});

describe('following the position', () => {
  const createFollower = (visit) => {
    const scorer = createScorer(visit, { isFollowingPosition: true });
    return { scorer, moveTo: (plotId) => scorer.send({ type: 'position', plotId }) };
  };

  it('changes the target after 1 s in the new plot, and loses it with the proposal', () => {
    let dwell = NO_POSITION_DWELL;
    const track = (plotId, nowMs) =>
      (dwell = trackPositionDwell(dwell, plotId, nowMs)).targetPlotId;
    expect([track('A', 0), track('A', 999), track('A', 1000)]).toEqual([null, null, 'A']);
    expect([track('B', 2000), track('A', 2900), track('B', 3000)]).toEqual(['A', 'A', 'A']);
    expect([track('B', 3999), track('B', 4000)]).toEqual(['A', 'B']);
    expect([track(null, 4100), track('B', 4200)]).toEqual([null, 'B']);
    expect([track(null, 4300), track('C', 4400), track('C', 5400)]).toEqual([null, null, 'C']);
  });

  it('has no target without a proposal, or on the plot just scored', () => {
    const { scorer, moveTo } = createFollower([LODGING]);
    expect(scorer.tapValue('1').refusal).toBe('no-target');
    moveTo('202');
    scorer.tapValue('2');
    expect(scorer.tapValue('3').refusal).toBe('no-target');
    moveTo('102');
    expect(scorer.session).toMatchObject({ source: 'proposal', step: { plotId: '102' } });
    moveTo(null);
    expect(scorer.getStep()).toBeNull();
    expect(scorer.getValues()).toEqual(['202=2']);
  });

  it('holds the target from the first key until the visit ends', () => {
    const { scorer, moveTo } = createFollower([HEIGHT, LODGING]);
    moveTo('101');
    scorer.typeKeys('4');
    moveTo(null);
    moveTo('102');
    scorer.enterNumber(['backspace', '5', '0']);
    scorer.tapValue('2');
    expect(scorer.getValues()).toEqual(['101=50', '101=2']);
    expect(scorer.getStep()).toBe('102 height 1');
  });

  it('holds the target for a sheet, and releases it when typed text is undone', () => {
    const { scorer, moveTo } = createFollower([HEIGHT]);
    moveTo('101');
    scorer.send({ type: 'freeze' });
    moveTo('102');
    scorer.tap({ type: 'missing', missingReason: 'Grazed' });
    scorer.typeKeys('4');
    moveTo('103');
    scorer.tap('undo');
    expect(scorer.getValues()).toEqual(['101=Grazed']);
    expect(scorer.getStep()).toBe('103 height 1');
  });

  it('follows again after a cancelled sheet, unless the visit has begun', () => {
    const { scorer, moveTo } = createFollower([LODGING, HEIGHT]);
    function cancelSheetIn(plotId) {
      scorer.send({ type: 'freeze' });
      moveTo(plotId);
      scorer.send({ type: 'unfreeze' });
    }
    moveTo('101');
    cancelSheetIn('102');
    scorer.tapValue('2');
    cancelSheetIn('103');
    scorer.enterNumber('50');
    expect(scorer.getValues()).toEqual(['102=2', '102=50']);
  });

  it('goes back to the plot scored before, wherever it lies', () => {
    const { scorer, moveTo } = createFollower([LODGING]);
    moveTo('202');
    scorer.tapValue('2');
    moveTo('102');
    scorer.tap('previous');
    moveTo('103');
    scorer.tapValue('3');
    expect(scorer.getValues()).toEqual(['202=3']);
    expect(scorer.getStep()).toBe('103 lodging 1');
  });
});

describe('resuming', () => {
  function createHalfTyped() {
    const scorer = createScorer([HEIGHT]);
    scorer.enterNumber('40');
    scorer.typeKeys('4');
    return scorer;
  }

  it('keeps the step, the typed text and Undo through storage', () => {
    const { session, context } = createHalfTyped();
    const stored = scoringSessionSchema.parse(JSON.parse(JSON.stringify(session)));
    expect(reconcileSession(restoreSession(stored, false), context)).toEqual(session);
  });

  it('asks for the plot on a later day, and cannot undo the earlier day', () => {
    expect(restoreSession(createHalfTyped().session, true)).toMatchObject({
      step: { plotId: '102' },
      isTurnPending: true,
      history: [],
    });
  });

  it('stays on the plot when the trait changes', () => {
    expect(
      reconcileSession(createHalfTyped().session, createScorer([LODGING]).context),
    ).toMatchObject({ step: { plotId: '102', itemKey: 'lodging' }, typedText: '', history: [] });
  });

  it('asks for the following plot when the office has removed the current one', () => {
    const { session, context } = createHalfTyped();
    const plots = context.route.plots.filter(({ id }) => id !== '102');
    const route = createWalkingRoute(plots, context.route.options);
    expect(reconcileSession(session, { ...context, route })).toMatchObject({
      step: { plotId: '103' },
      isTurnPending: true,
      typedText: '',
    });
  });
});

describe('any sequence of events', () => {
  const plotIdArbitrary = fc.constantFrom('101', '102', '103', '201', '202', '203');
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constant('value'), value: fc.constantFrom('1', '5') }),
    fc.record({ type: fc.constant('key'), key: fc.constantFrom('1', '7', 'backspace') }),
    fc.record({ type: fc.constantFrom('submit', 'confirm-turn') }),
    fc.record({ type: fc.constantFrom('skip', 'previous', 'undo') }),
    fc.record({ type: fc.constantFrom('position', 'select-plot'), plotId: plotIdArbitrary }),
    fc.constant({ type: 'missing', missingReason: 'Grazed' }),
  );

  it('writes only to the step on screen, and is undone in full', () => {
    const property = fc.property(
      fc.shuffledSubarray([LODGING, HEIGHT, EARS], { minLength: 1 }),
      fc.record({ isFollowingPosition: fc.boolean(), isSkippingRecorded: fc.boolean() }),
      fc.array(eventArbitrary, { minLength: 20, maxLength: 20 }),
      (visit, options, events) => {
        const scorer = createScorer(visit, options);
        for (const event of events) {
          const { step, isTurnPending, typedText } = scorer.session;
          const { write, session } = 'plotId' in event ? scorer.send(event) : scorer.tap(event);
          if (write && event.type !== 'undo') {
            expect([write.step, write.trait.id, isTurnPending]).toEqual([
              step,
              step.itemKey,
              false,
            ]);
          }
          if (typedText && !write && event.type !== 'undo') expect(session.step).toEqual(step);
        }
        for (let count = 0; count <= events.length; count++) scorer.tap('undo');
        expect(scorer.getValues()).toEqual([]);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  });
});
