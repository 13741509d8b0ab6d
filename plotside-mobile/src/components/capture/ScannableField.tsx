import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { RoundButton } from '../ui/RoundButton';
import { TextField } from '../ui/TextField';
import { BarcodeScannerSheet } from './BarcodeScannerSheet';

interface ScannableFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'trailing' | 'onSubmitEditing'
> {
  /** Names the scan button and its sheet. */
  scanLabel: string;
  /** Called with a barcode that the camera read. */
  onScan(text: string): void;
  /** Called on Enter with the field's own text: a keyboard scanner's Enter outruns React's state. */
  onSubmitText(text: string): void;
  onOpenScanner?(): void;
  onCancelScanner?(): void;
}

/** One line of text that can be typed, read by the camera or sent by a keyboard scanner. */
export function ScannableField({
  scanLabel,
  onScan,
  onSubmitText,
  onOpenScanner,
  onCancelScanner,
  ...fieldProps
}: ScannableFieldProps): ReactElement {
  const [isScanning, setIsScanning] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
    onOpenScanner?.();
  }

  return (
    <>
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...fieldProps}
        onSubmitEditing={({ nativeEvent }) => onSubmitText(nativeEvent.text)}
        trailing={<RoundButton icon={ScanBarcode} label={scanLabel} onPress={openScanner} />}
      />
      {isScanning && (
        <BarcodeScannerSheet
          title={scanLabel}
          onScan={(text) => {
            setIsScanning(false);
            onScan(text);
          }}
          onClose={() => {
            setIsScanning(false);
            onCancelScanner?.();
          }}
        />
      )}
    </>
  );
}
