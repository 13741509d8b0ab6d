import type { AppLifecycle } from '../../adapters/lifecycle';
import type { LocationProvider } from '../../adapters/location';
import {
  createBluetoothAccessService,
  type BluetoothAccessService,
} from './bluetooth-access.service';
import { createPhoneLocationService, type PhoneLocationService } from './phone-location.service';
import { createPositionService, type PositionService } from './position.service';
import { createReceiverScanService, type ReceiverScanService } from './receiver-scan.service';
import {
  createReceiverService,
  type ReceiverDependencies,
  type ReceiverService,
} from './receiver.service';

export interface PositionAdapters extends ReceiverDependencies {
  location: LocationProvider;
  lifecycle: AppLifecycle;
}

export interface PositionServices {
  position: PositionService;
  phoneLocation: PhoneLocationService;
  bluetoothAccess: BluetoothAccessService;
  receiverScan: ReceiverScanService;
  receiver: ReceiverService;
}

export function createPositionServices(adapters: PositionAdapters): PositionServices {
  const phoneLocation = createPhoneLocationService(adapters.clock, adapters.location);
  const bluetoothAccess = createBluetoothAccessService(adapters.bluetooth);
  const receiverScan = createReceiverScanService(adapters, bluetoothAccess.store);
  const receiver = createReceiverService(adapters, bluetoothAccess.store);
  const position = createPositionService(adapters, { phoneLocation, bluetoothAccess, receiver });
  return { position, phoneLocation, bluetoothAccess, receiverScan, receiver };
}
