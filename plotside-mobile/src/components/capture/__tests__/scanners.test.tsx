import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { NativeBarcodeView } from '../../../adapters/native/barcode-scanner';
import { BarcodeScannerSheet } from '../BarcodeScannerSheet';
import { KeyboardScannerInput } from '../KeyboardScannerInput';
import { ScannableField } from '../ScannableField';
import { pressButtons, renderInput } from './render-input';

function createAdapters(permission) {
  return {
    BarcodeView: NativeBarcodeView,
    camera: {
      getPermission: async () => permission,
      requestPermission: jest.fn(async () => ({ isGranted: true, canRequest: true })),
    },
    haptics: { playHaptic: jest.fn() },
    lifecycle: { subscribe: () => () => {}, openSettings: jest.fn() },
  };
}

test('the keyboard scanner input opens no soft keyboard, keeps leading zeros and ignores a bare Enter', () => {
  const onScan = jest.fn();
  renderInput(<KeyboardScannerInput onScan={onScan} />);
  const input = screen.getByLabelText('Hardware keyboard input');
  expect(input).toHaveProp('inputMode', 'none');
  fireEvent(input, 'submitEditing', { nativeEvent: { text: '000417' } });
  fireEvent(input, 'submitEditing', { nativeEvent: { text: '' } });
  expect(onScan.mock.calls).toEqual([['000417']]);
});

test('Enter in a scannable field submits the native text, even if the value prop lags', () => {
  const onSubmitText = jest.fn();
  renderInput(
    <ScannableField
      label="Code"
      scanLabel="Scan"
      value="00"
      onScan={jest.fn()}
      onSubmitText={onSubmitText}
    />,
  );
  fireEvent(screen.getByLabelText('Code'), 'submitEditing', { nativeEvent: { text: '000417' } });
  expect(onSubmitText.mock.calls).toEqual([['000417']]);
});

test('the scanner sheet explains the camera before asking, and reports a barcode once', async () => {
  const onScan = jest.fn();
  const adapters = createAdapters({ isGranted: false, canRequest: true });
  renderInput(<BarcodeScannerSheet title="Scan" onScan={onScan} onClose={jest.fn()} />, adapters);
  await screen.findByText(/uses the camera to read barcodes/);
  expect(adapters.camera.requestPermission).not.toHaveBeenCalled();

  pressButtons('Allow camera');
  await screen.findByRole('switch', { name: 'Torch' });
  for (const data of ['000417', '000417', '000418']) {
    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
  }
  expect(onScan.mock.calls).toEqual([['000417']]);
});

test('the scanner sheet links to the settings once the camera is denied', async () => {
  const adapters = createAdapters({ isGranted: false, canRequest: false });
  renderInput(
    <BarcodeScannerSheet title="Scan" onScan={jest.fn()} onClose={jest.fn()} />,
    adapters,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(adapters.lifecycle.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});
