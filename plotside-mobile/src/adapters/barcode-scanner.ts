import type { ComponentType } from 'react';

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. */
  onScan(text: string): void;
  /** Called if the camera does not start. */
  onError(): void;
}

/** A camera preview that fills its parent. It needs the `Camera` adapter's permission. */
export type BarcodeView = ComponentType<BarcodeViewProps>;
