import { computeDistanceM } from '@plotside/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { SIMULATED_RECEIVER } from '../../../stand-ins/position';
import { createPositionFixture, FIRST_PLOT_CENTRE, plots } from './position-fixture';

let phone;
let trial;
const getProposedPlotId = () => trial.store.getState().proposedPlot?.id;

async function configureReceiver(settings) {
  phone.bluetooth.store.setState(settings);
  await phone.clock.advanceTime(1_000);
}

beforeEach(async () => {
  phone = createPositionFixture();
  trial = phone.openTrial();
  await phone.connectReceiver();
});

describe('a receiver that goes silent without disconnecting', () => {
  it('has a stale fix after 10 s, and its proposal is withdrawn', async () => {
    phone.location.store.setState({ permission: 'denied' });
    phone.bluetooth.store.setState({ mode: 'silent' });
    await phone.clock.advanceTime(10_000);
    expect(getProposedPlotId()).toBe('101');
    await phone.clock.advanceTime(1);
    expect(trial.store.getState()).toMatchObject({
      fix: { source: 'external', isStale: true },
      proposedPlot: null,
      noProposalReason: 'stale',
    });
    expect(phone.getReceiverStatus()).toBe('silent');
    expect(phone.position.getEntryPosition()).toBeUndefined();
    expect(trial.checkTargetPlot(plots[2])).toBeNull();
  });

  it("is replaced by the phone's GPS, and entries record that source", async () => {
    expect(phone.position.getEntryPosition()).toMatchObject({
      source: 'external',
      accuracyM: 0.02,
    });
    phone.bluetooth.store.setState({ mode: 'silent' });
    await phone.clock.advanceTime(10_001);
    expect(phone.position.store.getState().receiverOutage).toBe('stale');
    expect(phone.position.getEntryPosition()).toMatchObject({ source: 'phone', accuracyM: 3.2 });
    expect(trial.store.getState().noProposalReason).toBe('inaccurate');
  });
});

it('withdraws the proposal with the first float sentence after an RTK fix', async () => {
  await configureReceiver({ mode: 'rtk-float', sendsGst: false });
  expect(trial.store.getState()).toMatchObject({
    fix: { fixMode: 'rtk-float', accuracyM: 1.5, isAccuracyEstimated: true },
    proposedPlot: null,
  });
});

it("uses the phone's GPS as soon as the receiver reports no fix", async () => {
  await configureReceiver({ mode: 'no-fix' });
  expect(phone.position.store.getState()).toMatchObject({
    fix: { source: 'phone' },
    receiverOutage: 'no-fix',
  });
});

describe('an offset', () => {
  const applyOffset = () => trial.savePositionCheck(SIMULATED_RECEIVER.id, [-1.4, 0]);

  beforeEach(() => configureReceiver({ datumShift: [1.4, 0] }));

  it('corrects the proposal and the guard, while entries keep the raw position', () => {
    expect(getProposedPlotId()).toBe('102');
    expect(trial.checkTargetPlot(plots[0])).toEqual({ kind: 'other-plot', plot: plots[1] });
    applyOffset();
    expect(getProposedPlotId()).toBe('101');
    expect(trial.checkTargetPlot(plots[0])).toBeNull();
    const { lon, lat } = phone.position.getEntryPosition();
    expect(computeDistanceM(FIRST_PLOT_CENTRE, [lon, lat])).toBeCloseTo(1.4);
  });

  it('holds when the trial is opened again, but not on another version of the layout', () => {
    applyOffset();
    expect(phone.openTrial().store.getState()).toMatchObject({
      offset: [-1.4, 0],
      isCheckOffered: false,
    });
    expect(phone.openTrial({ layoutVersion: 'second' }).store.getState()).toMatchObject({
      offset: null,
      isCheckOffered: true,
    });
  });

  it("applies neither to the phone's GPS nor to another receiver", async () => {
    applyOffset();
    phone.receiver.disconnectReceiver();
    expect(trial.store.getState()).toMatchObject({
      fix: { lon: FIRST_PLOT_CENTRE[0] },
      offset: null,
      isCheckOffered: false,
    });
    const otherReceiver = { ...SIMULATED_RECEIVER, id: 'other' };
    phone.bluetooth.store.setState({ devices: [otherReceiver] });
    await phone.connectReceiver(otherReceiver);
    expect(trial.store.getState()).toMatchObject({ offset: null, isCheckOffered: true });
  });

  it('is removable, without a new offer of the check', () => {
    applyOffset();
    trial.savePositionCheck(SIMULATED_RECEIVER.id, null);
    expect(trial.store.getState()).toMatchObject({ offset: null, isCheckOffered: false });
    expect(getProposedPlotId()).toBe('102');
  });

  it('does not apply to another trial', () => {
    applyOffset();
    expect(phone.openTrial({ id: 'barley' }).store.getState().offset).toBeNull();
  });
});
