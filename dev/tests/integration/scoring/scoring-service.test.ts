import { getOptionsPreference } from '@plotside/mobile/src/services/scoring/scoring-preferences';
import { describe, expect, it } from 'vitest';
import { createScoringPhone } from './scoring-fixture.ts';

const HEIGHT_PLAN = { itemKeys: ['trait/height'] };
const createKeys = (digits) => [...digits].map((key) => ({ type: 'key', key }));

describe('taps made while a write is in flight', () => {
  it('land on successive plots', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tapDuringWrite('123');
    expect(await fixture.listValues()).toEqual(['101=1', '102=2', '103=3']);
  });

  it('wait at a turn until it is confirmed', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tapDuringWrite('123456');
    expect(fixture.getState().refusal).toBe('held');
    expect(await fixture.listValues()).toHaveLength(4);
    await fixture.tap('confirm-turn');
    expect((await fixture.listValues()).slice(4)).toEqual(['203=6', '204=5']);
  });

  it('are refused with a notice, never moved, if the recorder goes back at the turn', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tapDuringWrite('12345');
    await fixture.tap('previous');
    expect([fixture.getState().refusal, fixture.haptics.at(-1)]).toEqual(['no-target', 'error']);
    expect(await fixture.listValues()).toEqual(['101=1', '102=2', '103=3', '104=4']);
  });
});

describe('a failed write', () => {
  async function createFailedWrite() {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('1');
    fixture.phone.disk.isFull = true;
    await fixture.tapDuringWrite('23');
    return fixture;
  }

  it('advances nothing, keeps the panel open, and saves every waiting tap on a retry', async () => {
    const fixture = await createFailedWrite();
    await fixture.scoring.stopScoring();
    expect(fixture.getLabel()).toBe('102');
    expect(fixture.haptics).toEqual(['success', 'error']);
    expect(fixture.getState().failure).toMatchObject({
      errorCode: 'storage-full',
      laterTapCount: 1,
      write: { reading: { value: '2' } },
    });
    fixture.phone.disk.isFull = false;
    fixture.scoring.runner.retryWrite();
    expect(await fixture.listValues()).toEqual(['101=1', '102=2', '103=3']);
  });

  it('discards the later taps with it, so that none lands one plot early', async () => {
    const fixture = await createFailedWrite();
    fixture.phone.disk.isFull = false;
    fixture.scoring.runner.discardWrite();
    await fixture.tap('9');
    expect(await fixture.listValues()).toEqual(['101=1', '102=9']);
  });
});

describe('a restart', () => {
  it.each([1, 2, 3, 4, 5, 6])(
    'resumes in step when the app dies at write %i of a save',
    async (killCountdown) => {
      const fixture = await createScoringPhone();
      fixture.phone.connectivity.setOnline(false);
      await fixture.start();
      await fixture.tap('1');
      fixture.phone.disk.killCountdown = killCountdown;
      await fixture.tap('2');
      fixture.phone.disk.killCountdown = Infinity;
      await fixture.restart();
      fixture.phone.connectivity.setOnline(true);
      expect([fixture.getLabel(), await fixture.listValues()]).toBeOneOf([
        ['102', ['101=1']],
        ['103', ['101=1', '102=2']],
      ]);
    },
  );

  it('keeps a half-typed value and Undo, for that recorder only', async () => {
    const fixture = await createScoringPhone();
    await fixture.start(HEIGHT_PLAN);
    await fixture.tap(...createKeys('80'), 'submit', ...createKeys('7'));
    await fixture.clock.advanceTime(1000);
    await fixture.restart(fixture.environment.members[1]);
    expect(fixture.scoring.store.getState().run).toBeNull();
    await fixture.restart();
    expect([fixture.getLabel(), fixture.getState().session.typedText]).toEqual(['102', '7']);
    await fixture.tap('undo', 'undo');
    expect(await fixture.listValues()).toEqual([]);
  });

  it('does not reopen a panel that was closed', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.scoring.stopScoring();
    await fixture.clock.advanceTime(0);
    await fixture.restart();
    expect(fixture.scoring.store.getState().run).toBeNull();
  });
});

describe('a run', () => {
  it('saves no tap that is repeated on the dimmed keys of a turn', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap(...'1234', '5', '5');
    expect([fixture.getState().refusal, fixture.haptics.at(-1)]).toEqual(['turn-pending', 'error']);
    await fixture.tap('confirm-turn', '5');
    expect((await fixture.listValues()).slice(4)).toEqual(['204=5']);
  });

  it('stays on its plot when the office republishes the trial with more plots', async () => {
    const fixture = await createScoringPhone();
    await fixture.start();
    await fixture.tap('1', '2', '3');
    await fixture.republishTrial(5, 2);
    await fixture.tap('4', '5');
    expect((await fixture.listValues()).slice(3)).toEqual(['104=4', '105=5']);
  });

  it('keeps its direction when a republished trial extends beyond its start', async () => {
    const fixture = await createScoringPhone();
    await fixture.scoring.startScoring(
      fixture.createSetup({ targetPlot: fixture.findPlot('104') }),
    );
    await fixture.tap('4');
    await fixture.republishTrial(5, 2);
    await fixture.tap('3', '2');
    expect(await fixture.listValues()).toEqual(['102=2', '103=3', '104=4']);
  });

  it('saves a balance’s reading that follows a touch beside the keys', async () => {
    const fixture = await createScoringPhone();
    await fixture.start(HEIGHT_PLAN);
    await fixture.tap('skip');
    fixture.scoring.recordTouch(fixture.phone.clock.getMonotonicMs() + 100);
    await fixture.clock.advanceTime(5000);
    fixture.scoring.submitText('12');
    expect(await fixture.listValues()).toEqual(['102=12']);
  });

  it('cannot be closed over a half-typed value', async () => {
    const fixture = await createScoringPhone();
    await fixture.start(HEIGHT_PLAN);
    await fixture.tap(...createKeys('7'));
    await fixture.scoring.stopScoring();
    expect(fixture.getState()).toMatchObject({
      refusal: 'half-typed',
      session: { typedText: '7' },
    });
  });

  it('reads a balance’s decimal comma, and refuses what is not a number', async () => {
    const fixture = await createScoringPhone();
    await fixture.start(HEIGHT_PLAN);
    fixture.scoring.submitText('1,5');
    await fixture.clock.advanceTime(400);
    fixture.scoring.submitText('1.5 kg');
    expect(fixture.getState().refusal).toBe('not-a-number');
    expect(await fixture.listValues()).toEqual(['101=1.5']);
  });

  it('reads back each value and what comes next, only when asked to', async () => {
    const fixture = await createScoringPhone();
    await fixture.start({ itemKeys: ['trait/height', 'trait/lodging'] });
    await fixture.tap('skip', 'skip', 'skip', 'skip');
    const { preferences } = fixture.phone.organisation;
    const preference = getOptionsPreference(fixture.environment.members[0].id);
    await preferences.setValue(preference, { ...preference.defaultValue, isReadingBack: true });
    await fixture.tap(...createKeys('140'), 'submit', '7', 'skip', '3', 'undo');
    expect(fixture.spokenTexts).toEqual([
      '140, outside expected range. Lodging',
      '7. Plot 104. Height',
      'Lodging',
      '3. Confirm plot 204. Height',
      'Undone. Plot 104. Lodging',
    ]);
  });
});
