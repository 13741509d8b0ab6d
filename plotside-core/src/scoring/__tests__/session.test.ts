import { describe, expect, it } from 'vitest';
import { findFlaggedStep } from '../index.ts';
import {
  createObservation,
  createScorer,
  createTrait,
  EARS,
  HEIGHT,
  LAST_WEEK_AT,
  LODGING,
  RUST,
} from './scoring-fixtures.ts';

describe('entering values', () => {
  it('saves a category and advances with one tap', () => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('7');
    expect(scorer.getValues()).toEqual(['101=7']);
    expect(scorer.getStep()).toBe('102 lodging 1');
  });

  it('saves a signed decimal as a number', () => {
    const scorer = createScorer([HEIGHT]);
    scorer.enterNumber(['decimal', '5', 'decimal', '9', 'backspace', 'sign']);
    expect(scorer.observations).toMatchObject([{ value: -0.5, outOfRange: true }]);
  });

  it.each([[[]], [['sign']]])('saves nothing for the keys %j', (keys) => {
    const scorer = createScorer([HEIGHT]);
    expect(scorer.enterNumber(keys).write).toBeUndefined();
    expect(scorer.getStep()).toBe('101 height 1');
  });

  it('saves a digit at once only in single-key mode, and only on a 0 to 9 scale', () => {
    const getValues = (trait, isSingleKey) => {
      const scorer = createScorer([trait], { isSingleKey });
      scorer.typeKeys('0');
      return scorer.getValues();
    };
    expect(getValues(RUST, true)).toEqual(['101=0']);
    expect(getValues(RUST, false)).toEqual([]);
    expect(getValues(HEIGHT, true)).toEqual([]);
  });

  it('saves text without its surrounding spaces, and a date as its day', () => {
    const scorer = createScorer([createTrait('remark', 'text'), createTrait('heading', 'date')]);
    scorer.send({ type: 'text', text: ' 007 ' });
    scorer.tap('submit');
    scorer.tapValue('2027-06-15');
    expect(scorer.observations.map(({ value }) => value)).toEqual(['007', '2027-06-15']);
  });

  it('refuses a key of one trait when the step is another’s', () => {
    expect(createScorer([HEIGHT]).tapValue('7').refusal).toBe('other-trait');
    expect(createScorer([LODGING]).typeKeys('7')[0].refusal).toBe('other-trait');
  });

  it.each([{ type: 'skip' }, { type: 'previous' }, { type: 'select-plot', plotId: '203' }])(
    'keeps a half-typed value on its plot against $type',
    (event) => {
      const scorer = createScorer([HEIGHT]);
      scorer.enterNumber('40');
      scorer.typeKeys('4');
      expect(scorer.tap(event).refusal).toBe('half-typed');
      scorer.enterNumber('5');
      expect(scorer.getValues()).toEqual(['101=40', '102=45']);
    },
  );
});

describe('the double-tap guard', () => {
  it.each([
    [250, ['101=3']],
    [251, ['101=3', '102=4']],
  ])('reads two taps %i ms apart as %j', (delayMs, expected) => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('3');
    scorer.tapValue('4', delayMs);
    expect(scorer.getValues()).toEqual(expected);
  });

  it('ignores a whole burst of taps, in single-key mode too', () => {
    const scorer = createScorer([RUST], { isSingleKey: true });
    scorer.typeKeys('3333', 150);
    expect(scorer.getValues()).toEqual(['101=3']);
  });

  it('takes numbers typed at any speed', () => {
    const scorer = createScorer([HEIGHT]);
    for (const digits of ['11', '22']) {
      scorer.typeKeys(digits, 30);
      scorer.tap('submit', 30);
    }
    expect(scorer.getValues()).toEqual(['101=11', '102=22']);
  });

  it('neither confirms a turn nor types a digit with the second tap', () => {
    const scorer = createScorer([HEIGHT]);
    ['1', '2', '3'].forEach(scorer.enterNumber);
    scorer.tap('confirm-turn', 100);
    expect(scorer.session.isTurnPending).toBe(true);
    scorer.tap('confirm-turn');
    scorer.typeKeys('0', 100);
    expect(scorer.session).toMatchObject({ isTurnPending: false, typedText: '' });
  });

  it('scores nothing with a double tap on the button that reveals the keys', () => {
    const scorer = createScorer([LODGING]);
    scorer.tap('reveal-keys');
    scorer.tapValue('8', 120);
    expect(scorer.getValues()).toEqual([]);
  });
});

describe('a visit', () => {
  it('goes through its traits and subsamples in order, and keeps equal values', () => {
    const scorer = createScorer([EARS, LODGING]);
    ['80', '80', '75', '90', '85'].forEach(scorer.enterNumber);
    expect(scorer.getStep()).toBe('101 lodging 1');
    scorer.tapValue('2');
    expect(scorer.getStep()).toBe('102 ears 1');
    expect(scorer.observations.map((item) => [item.subsampleNumber, item.value])).toEqual([
      [1, 80],
      [2, 80],
      [3, 75],
      [4, 90],
      [5, 85],
      [1, '2'],
    ]);
  });

  it('finishes a trait early, and later continues at the first free subsample', () => {
    const scorer = createScorer([EARS]);
    ['80', '75'].forEach(scorer.enterNumber);
    scorer.tap('skip');
    expect(scorer.getStep()).toBe('102 ears 1');
    scorer.send({ type: 'select-plot', plotId: '101' });
    expect(scorer.getStep()).toBe('101 ears 3');
  });

  it('goes back to the first subsample when a new round begins', () => {
    const scorer = createScorer([EARS]);
    ['80', '75'].forEach(scorer.enterNumber);
    scorer.observations.length = 0;
    scorer.send({ type: 'restart-visit' });
    expect(scorer.getStep()).toBe('101 ears 1');
  });

  it('ends a trait with the reason why it cannot be scored', () => {
    const scorer = createScorer([EARS, LODGING]);
    scorer.tap({ type: 'missing', missingReason: 'Grazed' });
    expect(scorer.getValues()).toEqual(['101=Grazed']);
    expect(scorer.getStep()).toBe('101 lodging 1');
  });

  it('waits for a photo of its own plot, which Undo deletes', () => {
    const scorer = createScorer(['photo']);
    const capture = (kind, plotId) => scorer.send({ type: 'captured', kind, plotId, entryId: 'p' });
    capture('sample', '101');
    capture('photo', '203');
    expect(scorer.getStep()).toBe('101 photo 1');
    scorer.observations.push(createObservation(null, { entryId: 'p', traitId: 'photo' }));
    capture('photo', '101');
    expect(scorer.getStep()).toBe('102 photo 1');
    expect(scorer.tap('undo').write).toMatchObject({ kind: 'delete', entryId: 'p' });
  });
});

describe('the out-of-range notice', () => {
  const getFlaggedValue = ({ session, context }) =>
    findFlaggedStep(session, context.items)?.reading.value;

  it('lasts through the rest of the visit and the whole of the next', () => {
    const scorer = createScorer([HEIGHT, RUST]);
    const flaggedValues = ['140', '1', '40', '1'].map(
      (digits) => scorer.enterNumber(digits) && getFlaggedValue(scorer),
    );
    expect(flaggedValues).toEqual([140, 140, 140, undefined]);
  });

  it('ends when the value is corrected', () => {
    const scorer = createScorer([HEIGHT]);
    scorer.enterNumber('140');
    scorer.tap('previous');
    scorer.enterNumber('40');
    expect(getFlaggedValue(scorer)).toBeUndefined();
  });
});

describe('corrections', () => {
  it('revises one’s own value of today, and Undo restores it', () => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('3');
    scorer.tap('previous');
    expect(scorer.tapValue('4').write).toMatchObject({ kind: 'revise', entryId: 'entry-1' });
    expect(scorer.getValues()).toEqual(['101=4']);
    scorer.tap('undo');
    expect(scorer.getValues()).toEqual(['101=3']);
    scorer.tap('undo');
    expect(scorer.getValues()).toEqual([]);
    expect(scorer.getStep()).toBe('101 lodging 1');
  });

  it.each([
    ['last week’s value', { recordedAt: LAST_WEEK_AT }],
    ['a colleague’s value', { recorderId: 'ben' }],
    ['a gathered value', { isGathered: true }],
  ])('never overwrites %s', (_name, fields) => {
    const observations = [createObservation('3', { traitId: 'lodging', ...fields })];
    const scorer = createScorer([LODGING], { observations });
    scorer.tapValue('4');
    expect(scorer.getValues()).toEqual(['101=3', '101=4']);
  });

  it('revises one’s own value of today after a colleague has scored the plot too', () => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('3');
    scorer.observations.push(createObservation('5', { traitId: 'lodging', recorderId: 'ben' }));
    scorer.tap('previous');
    scorer.tapValue('4');
    expect(scorer.getValues()).toEqual(['101=4', '101=5']);
  });

  it('asks once for the plot when a correction leads on to plots scored today', () => {
    const scorer = createScorer([LODGING], { grid: { rowCount: 6 } });
    [...'1234'].forEach((value) => scorer.tapValue(value));
    [1, 2, 3].forEach(() => scorer.tap('previous'));
    scorer.tapValue('7');
    expect(scorer.tapValue('5').refusal).toBe('turn-pending');
    scorer.tap('confirm-turn');
    [...'895'].forEach((value) => scorer.tapValue(value));
    expect(scorer.getValues()).toEqual(['101=1', '102=7', '103=8', '104=9', '105=5']);
  });

  it('replaces no value after a detour to a missed plot', () => {
    const scorer = createScorer([LODGING], { grid: { rowCount: 6 } });
    scorer.tap('skip');
    [...'23'].forEach((value) => scorer.tapValue(value));
    scorer.send({ type: 'select-plot', plotId: '101' });
    [...'14'].forEach((value) => scorer.tapValue(value));
    expect(scorer.getValues()).toEqual(['102=2', '103=3', '101=1']);
  });

  it('does not undo a sample that was moved to another plot since', () => {
    const observations = [createObservation(null, { traitId: 'sample' })];
    const scorer = createScorer(['sample'], { observations });
    scorer.send({ type: 'captured', kind: 'sample', plotId: '101', entryId: 'earlier' });
    observations[0].plotId = '203';
    expect(scorer.tap('undo').write).toBeUndefined();
  });

  it('undoes typed text, then a skip, before it deletes a value', () => {
    const scorer = createScorer([HEIGHT]);
    scorer.enterNumber('40');
    scorer.tap('skip');
    scorer.typeKeys('4');
    scorer.tap('undo');
    expect(scorer.session).toMatchObject({ typedText: '', step: { plotId: '103' } });
    scorer.tap('undo');
    expect(scorer.getStep()).toBe('102 height 1');
    expect(scorer.getValues()).toEqual(['101=40']);
  });

  it('does not undo an entry that was edited elsewhere since', () => {
    const scorer = createScorer([LODGING]);
    scorer.tapValue('3');
    scorer.observations[0].value = '5';
    expect(scorer.tap('undo').write).toBeUndefined();
    expect(scorer.getStep()).toBe('101 lodging 1');
  });
});
