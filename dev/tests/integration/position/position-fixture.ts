import { createLocalProjection, createPlotIndex } from '@plotside/core';
import { createPositionServices } from '@plotside/mobile/src/services/position';
import { createTrialPositionService } from '@plotside/mobile/src/services/position/trial-position.service';
import { createMemoryLifecycle } from '../../../headless/lifecycle';
import { createMemorySecureStorage } from '../../../headless/secure-storage';
import { createVirtualClock } from '../../../headless/virtual-clock';
import {
  createSimulatedBluetooth,
  createSimulatedLocation,
  createSimulatedPosition,
  SIMULATED_RECEIVER,
} from '../../../stand-ins/position';

const { unprojectPoint } = createLocalProjection([146.9, -35.1]);

/** Three adjoining plots from west to east, each 1.5 m wide. */
export const plots = ['101', '102', '103'].map((id, index) => {
  const [west, south] = unprojectPoint([index * 1.5, 0]);
  const [east, north] = unprojectPoint([(index + 1) * 1.5, 6]);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { id, minWidthM: 1.5, polygon: { type: 'Polygon', coordinates: [ring] } };
});

export const FIRST_PLOT_CENTRE = unprojectPoint([0.75, 3]);

/** The real position services on a phone that stands in plot 101. */
export function createPositionFixture(secureStorage = createMemorySecureStorage()) {
  const clock = createVirtualClock();
  const simulatedPosition = createSimulatedPosition();
  simulatedPosition.setState({ point: FIRST_PLOT_CENTRE });
  const adapters = {
    clock,
    secureStorage,
    lifecycle: createMemoryLifecycle(),
    location: createSimulatedLocation(clock, simulatedPosition),
    bluetooth: createSimulatedBluetooth(clock, simulatedPosition),
  };
  adapters.bluetooth.store.setState({ permission: 'granted' });
  const services = createPositionServices(adapters);
  const storedValues = new Map();
  const preferences = {
    getValue: ({ key, schema, defaultValue }) =>
      schema.parse(storedValues.get(key.join()) ?? defaultValue),
    setValue: async ({ key }, value) => storedValues.set(key.join(), value),
  };

  return {
    ...adapters,
    ...services,
    simulatedPosition,
    getFix: () => services.position.store.getState().fix,
    getReceiverStatus: () => services.receiver.store.getState().status,
    async startUpdates() {
      const unsubscribe = services.position.subscribeToUpdates();
      await clock.advanceTime(0);
      return unsubscribe;
    },
    async connectReceiver(device = SIMULATED_RECEIVER) {
      await this.startUpdates();
      services.receiver.connectReceiver(device);
      await clock.advanceTime(0);
    },
    openTrial(overrides = {}) {
      const trialPosition = createTrialPositionService({
        clock,
        position: services.position,
        preferences,
        trial: { id: 'wheat', layoutVersion: 'first', ...overrides },
        getPlotIndex: () => createPlotIndex(plots),
      });
      trialPosition.start();
      return trialPosition;
    },
  };
}
