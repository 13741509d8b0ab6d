import { beforeAll, beforeEach, expect, it, jest } from '@jest/globals';
import { computePolygonCentre, DOUBLE_TAP_MS } from '@plotside/core';
import { captureStrings } from '@plotside/mobile/src/constants/strings/capture';
import { fireEvent, screen } from '@testing-library/react-native';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';
import {
  closeSheet,
  createNativePhone,
  layOutUntil,
  runAction,
  tapButton,
} from './support/native-phone.tsx';
import { compileStyles } from './support/styles.ts';

let styles;

beforeAll(() => {
  styles = compileStyles();
  setupAllComponents();
});
beforeEach(() => injectData(styles));

it('compiles every class without a variable, an animation or a container', () => {
  // NativeWind remounts a component that gains one of these after its first render.
  const unsupportedRules = Object.entries(styles.rules).filter(
    ([, rule]) => rule.variables || rule.animation || rule.container,
  );
  expect(styles.rules).toHaveProperty('min-h-key');
  expect(unsupportedRules).toEqual([]);
});

it('renders each screen from enrolment to a synced score', async () => {
  const phone = await createNativePhone();
  await phone.setUp();
  await tapButton(phone.trial.name);
  await layOutUntil(() => screen.queryAllByTestId('mlrn-line-layer')[0]);

  await runAction(() => {
    phone.adapters.location.store.setState({ accuracyM: 1 });
    const plot = phone.plots.find(({ label }) => label === '101');
    phone.position.setState({ point: computePolygonCentre(plot.polygon) });
  });
  await phone.advanceTime(3_000);
  await screen.findByText('You are here');

  await tapButton('Measure');
  await tapButton('8');
  expect(screen.getByRole('button', { name: '8' })).toHaveStyle({ minHeight: 56, opacity: 1 });
  await tapButton('Save & next');

  await tapButton('Find a plot');
  await tapButton(/^Scan/);
  await tapButton('Torch', 'switch');
  const camera = screen.UNSAFE_getAllByProps({ enableTorch: true })[0];
  await runAction(() => camera.props.onBarcodeScanned({ data: '101' }));

  await tapButton('Note');
  fireEvent.changeText(
    await screen.findByPlaceholderText(captureStrings.notePlaceholder),
    'Slug damage',
  );
  await tapButton('Save');
  await tapButton('Photo');
  await screen.findByRole('button', { name: 'View photo' });
  await tapButton('Save');
  await tapButton('Sample');
  fireEvent.changeText(await screen.findByLabelText('Sample type'), 'Leaf');
  await tapButton('Save');

  await tapButton('Plot 101');
  await screen.findByText('Slug damage');
  await tapButton('View photo');
  await closeSheet();
  await tapButton('Back');

  await tapButton('Start scoring');
  await runAction(() => fireEvent.press(screen.getByTestId('visit-button')));
  await screen.findByRole('button', { name: 'Done' });
  await closeSheet();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  await tapButton(/^Start/);
  await screen.findByLabelText('Scoring panel');
  await phone.advanceTime(2 * DOUBLE_TAP_MS);
  await tapButton('7');
  await tapButton('Save');
  await screen.findByText('Saved 7 cm on 101');
  await tapButton('Stop scoring');

  await phone.advanceTime(10_000);
  await tapButton(/^Sync status/);
  await screen.findByLabelText('Sent: 4');
  await tapButton('Back');
  await tapButton('Settings');
  await tapButton('GNSS receiver');
  await screen.findByText('Connect a receiver');
  expect(phone.crashReports).toEqual([]);
});

it('reports a screen that throws without its message, and recovers', async () => {
  const phone = await createNativePhone();
  await phone.setUp({
    MapView: () => {
      throw new RangeError('Slug damage');
    },
  });
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await tapButton(phone.trial.name);
  await layOutUntil(() => screen.queryByText('Something went wrong'));
  expect(console.error).toHaveBeenCalledTimes(1);
  jest.mocked(console.error).mockClear();

  expect(phone.crashReports).toEqual([
    { deviceId: expect.any(String), error: new Error('RangeError') },
  ]);
  expect(phone.crashReports[0].error.stack).not.toContain('Slug damage');
  await tapButton('Try again');
  await phone.unlock();
  await screen.findByRole('heading', { name: 'Trials' });
});

it('explains a database that fails to open, and opens it on a retry', async () => {
  const phone = await createNativePhone();
  await phone.launchApp();
  await phone.enrol();
  screen.unmount();

  const openDatabase = jest
    .fn(phone.adapters.sqlite.openDatabase)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await phone.launchApp({ sqlite: { openDatabase } });
  await screen.findByText('Plotside couldn’t start');
  await screen.findByText(/storage is full/);
  await tapButton('Try again');
  await screen.findByText('Who is recording?');
});
