import { getCalendarDay } from '@plotside/core';
import { createDefaultSetup } from '@plotside/mobile/src/services/scoring/scoring-setup';
import { createScoringService } from '@plotside/mobile/src/services/scoring/scoring.service';
import { onTestFinished } from 'vitest';
import { createGridTrial, createHeadlessEnvironment } from '../../../headless/environment.ts';

export const TRIAL_ID = 'wheat';

/** The scoring service of a headless phone, on a trial of two ranges of four plots. */
export async function createScoringPhone() {
  const environment = await createHeadlessEnvironment();
  onTestFinished(environment.dispose);
  const { clock, admin, members } = environment;
  await admin.publishTrial(TRIAL_ID, createGridTrial(4, 2));
  const phone = await environment.createUnlockedPhone();

  const fixture = {
    environment,
    phone,
    clock,
    haptics: [],
    spokenTexts: [],
    async openTrial(member = members[0]) {
      fixture.trial = await phone.organisation.trials.openTrial(TRIAL_ID);
      fixture.scoring = createScoringService({
        ...phone.organisation,
        trialId: TRIAL_ID,
        recorderId: member.id,
        clock: phone.clock,
        haptics: { playHaptic: (kind) => fixture.haptics.push(kind) },
        speech: { speakText: async (text) => fixture.spokenTexts.push(text) },
        getEntryPosition: () => undefined,
        reportError: phone.services.reportError,
      });
      await fixture.scoring.loadTrial(fixture.trial);
    },
    async restart(member) {
      await phone.launchApp();
      await environment.signIn(phone, member);
      await fixture.openTrial(member);
    },
    async republishTrial(rowCount, rangeCount) {
      await admin.publishTrial(TRIAL_ID, createGridTrial(rowCount, rangeCount));
      await clock.advanceTime(60_000);
      fixture.trial = await phone.organisation.trials.openTrial(TRIAL_ID);
      await fixture.scoring.loadTrial(fixture.trial);
    },
    createSetup: (defaults) =>
      createDefaultSetup({
        plots: fixture.trial.plots,
        lastRun: null,
        today: getCalendarDay(clock.getTimeMs()),
        stickyTrait: fixture.trial.getTrait('lodging'),
        targetPlot: null,
        position: null,
        ...defaults,
      }),
    start(planChanges) {
      const setup = fixture.createSetup();
      return fixture.scoring.startScoring({ ...setup, plan: { ...setup.plan, ...planChanges } });
    },
    /** A digit is a category; any other string names a button. */
    async tap(...inputs) {
      for (const input of inputs) {
        await clock.advanceTime(400);
        if (typeof input !== 'string') fixture.scoring.pressInput(input);
        else
          fixture.scoring.pressInput(
            /\d/.test(input) ? { type: 'value', value: input } : { type: input },
          );
        await clock.advanceTime(0);
      }
    },
    /** Delivers taps made 300 ms apart before the first one's write can finish. */
    tapDuringWrite(values) {
      [...values].forEach((value, index) => {
        fixture.scoring.recordTouch(clock.getMonotonicMs() + 300 * (index + 1));
        fixture.scoring.pressInput({ type: 'value', value });
      });
      return clock.advanceTime(300 * values.length);
    },
    getState: () => fixture.scoring.runner.store.getState(),
    getLabel: () => fixture.trial.getPlot(fixture.getState().session.step?.plotId)?.label,
    findPlot: (label) => fixture.trial.plots.find((plot) => plot.label === label),
    /** The server's current values, each as `label=value`. */
    async listValues() {
      await clock.advanceTime(10_000);
      return (await admin.listEntries(TRIAL_ID))
        .map(({ plotIds, value }) => `${fixture.trial.getPlot(plotIds[0]).label}=${value}`)
        .sort();
    },
  };
  await fixture.openTrial();
  return fixture;
}
