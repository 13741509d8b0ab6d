import { useState, type ReactElement } from 'react';
import type { StandInStores } from '../browser-adapters.ts';
import { Button, Checkbox, Section, Select, TextBox, useStoreField } from './controls.tsx';

const RECOGNISER_OPTIONS = {
  'On the phone': 'on-device',
  'Needs signal': 'network-only',
  None: 'none',
} as const;

export function CaptureControls({ stores }: { stores: StandInStores }): ReactElement {
  const [barcode, setBarcode] = useState('101');
  return (
    <Section title="Voice and barcodes">
      <TextBox label="You say" {...useStoreField(stores.dictation, 'speech')} />
      <Select
        label="Speech recogniser"
        options={RECOGNISER_OPTIONS}
        {...useStoreField(stores.dictation, 'recogniser')}
      />
      <TextBox label="Barcode" value={barcode} onChange={setBarcode} />
      <Button
        label="Show it to the camera"
        onClick={() => stores.barcodeScanner.setState({ barcode })}
      />
      <Checkbox
        label="Another app has the camera"
        {...useStoreField(stores.barcodeScanner, 'isCameraBusy')}
      />
    </Section>
  );
}
