import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeViewProps } from '../barcode-scanner';

/** Without `barcodeScannerSettings`, both platforms read every symbology that they support. */
export function NativeBarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      // On Android, `data` is a display form that can omit part of the payload.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}
