import type { BarcodeView } from '@plotside/mobile/src/adapters/barcode-scanner';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface SimulatedBarcodeScannerState {
  /** The barcode in front of the camera. It is taken away once it has been read. */
  barcode: string | null;
  isCameraBusy: boolean;
}

export interface SimulatedBarcodeScanner {
  store: StoreApi<SimulatedBarcodeScannerState>;
  BarcodeView: BarcodeView;
}

export function createSimulatedBarcodeScanner(): SimulatedBarcodeScanner {
  const store = createStore<SimulatedBarcodeScannerState>(() => ({
    barcode: null,
    isCameraBusy: false,
  }));
  return {
    store,
    BarcodeView: function SimulatedBarcodeView({ onScan, onError }) {
      const { barcode, isCameraBusy } = useStore(store);
      useEffect(() => {
        if (isCameraBusy) return onError();
        if (barcode === null) return;
        store.setState({ barcode: null });
        // A real camera reads the same barcode in consecutive frames.
        onScan(barcode);
        onScan(barcode);
      }, [barcode, isCameraBusy, onError, onScan]);
      return null;
    },
  };
}
