import { afterEach } from '@jest/globals';
import { ENROLMENT_POLL_INTERVAL_MS } from '@plotside/core';
import { NativeBarcodeView } from '@plotside/mobile/src/adapters/native/barcode-scanner';
import { NativeMapView } from '@plotside/mobile/src/adapters/native/map-view';
import { createApp } from '@plotside/mobile/src/create-app';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createGridTrial, createHeadlessEnvironment } from '../../../headless/environment.ts';
import { createSimulatedDictation } from '../../../stand-ins/dictation.ts';
import {
  createSimulatedBluetooth,
  createSimulatedLocation,
  createSimulatedPosition,
} from '../../../stand-ins/position/index.ts';
import { createSimulatedScreenWake } from '../../../stand-ins/scoring-aids.ts';
import { createSimulatedPhone } from '../../../stand-ins/simulated-phone.ts';
import { createSimulatedHaptics } from '../../../stand-ins/system.ts';

const PIN = '2580';
const MAX_LAYOUT_PASS_COUNT = 50;
const environments = [];

configure({ asyncUtilTimeout: 60_000 });
afterEach(() => environments.splice(0).forEach((environment) => environment.dispose()));

/** Runs `action`, and the promises and React Query notifications that follow from it. */
export function runAction(action) {
  return act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function tapButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name, disabled: false });
  await runAction(() => fireEvent.press(button));
}

/** Uses the back button on Android. */
export function closeSheet() {
  if (Platform.OS === 'ios') return tapButton('Close');
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function enterPin(submitLabel) {
  for (const name of [...PIN, submitLabel]) await tapButton(name);
}

/** A phone on which the app has never run, and an organisation with a trial of 12 plots. */
export async function createNativePhone() {
  const environment = await createHeadlessEnvironment();
  environments.push(environment);
  const { admin, clock, members } = environment;
  await admin.publishTrial('wheat', createGridTrial(4, 3));
  const hardware = environment.createPhone();
  const simulatedPhone = createSimulatedPhone();
  const position = createSimulatedPosition();
  const adapters = {
    ...hardware.adapters,
    BarcodeView: NativeBarcodeView,
    bluetooth: createSimulatedBluetooth(clock, position),
    dictation: createSimulatedDictation(simulatedPhone, clock),
    haptics: createSimulatedHaptics(simulatedPhone),
    location: createSimulatedLocation(clock, position),
    MapView: NativeMapView,
    offlinePacks: { listPacks: async () => [] },
    screenWake: createSimulatedScreenWake(simulatedPhone),
    speech: { speakText: async () => undefined },
  };

  return {
    ...(await admin.getTrial('wheat')),
    adapters,
    position,
    crashReports: hardware.crashReports,
    advanceTime: (durationMs) => runAction(() => clock.advanceTime(durationMs)),
    async launchApp(overrides) {
      const App = createApp({ ...adapters, ...overrides });
      render(<App />);
      await this.advanceTime(0);
    },
    async enrol() {
      const code = (await screen.findByTestId('device-code')).children.join('');
      await runAction(() => admin.approveDevice(code));
      await this.advanceTime(ENROLMENT_POLL_INTERVAL_MS);
    },
    async unlock() {
      await tapButton(members[0].displayName);
      await enterPin('Unlock');
    },
    /** Takes a fresh install to the trial list. */
    async setUp(overrides) {
      await this.launchApp(overrides);
      await this.enrol();
      await tapButton('Add recorder');
      await tapButton(members[0].displayName);
      await enterPin('Next');
      await enterPin('Save PIN');
      await screen.findByText('Who is recording?');
      await this.unlock();
    },
  };
}

async function layOutViews() {
  const layout = { x: 0, y: 0, width: 390, height: 300 };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await runAction(() => {
    for (const { props } of views) {
      const height = props.testID === 'plot-map' ? 700 : layout.height;
      props.onLayout({ nativeEvent: { layout: { ...layout, height } }, persist: () => undefined });
    }
  });
}

/** Reports a size to each view that waits for one, until `queryElement` finds its element. */
export async function layOutUntil(queryElement) {
  for (let passCount = 0; !queryElement(); passCount++) {
    if (passCount === MAX_LAYOUT_PASS_COUNT) throw new Error(`No match for ${queryElement}`);
    await layOutViews();
  }
}
