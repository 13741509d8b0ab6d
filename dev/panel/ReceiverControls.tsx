import { useState, type ReactElement } from 'react';
import type { StandInStores } from '../browser-adapters.ts';
import { Button, Checkbox, Section, Select, useStoreField } from './controls.tsx';

const MODE_OPTIONS = {
  'RTK fix': 'rtk-fix',
  'RTK float': 'rtk-float',
  'No fix': 'no-fix',
  Silence: 'silent',
} as const;
const RADIO_OPTIONS = { On: 'on', Off: 'off', Unsupported: 'unsupported' } as const;
const RATE_OPTIONS = { '1 Hz': 1, '5 Hz': 5, '10 Hz': 10 };
const DATUM_SHIFT_OPTIONS = { None: 0, '0.4 m east': 0.4, '1.4 m east': 1.4, '2.3 m east': 2.3 };

export function ReceiverControls({
  stores: { bluetooth },
}: {
  stores: StandInStores;
}): ReactElement {
  const datumShift = useStoreField(bluetooth, 'datumShift');
  const [captureName, setCaptureName] = useState<string>();

  async function setCaptureFile(file?: File): Promise<void> {
    bluetooth.setState({ capture: file ? new Uint8Array(await file.arrayBuffer()) : null });
    setCaptureName(file?.name);
  }

  return (
    <Section title="Receiver">
      <Select
        label="Phone’s radio"
        options={RADIO_OPTIONS}
        {...useStoreField(bluetooth, 'radioState')}
      />
      <Checkbox label="In range" {...useStoreField(bluetooth, 'isInRange')} />
      <Select label="Output" options={MODE_OPTIONS} {...useStoreField(bluetooth, 'mode')} />
      <Checkbox label="Sends GST" {...useStoreField(bluetooth, 'sendsGst')} />
      <Select label="Rate" options={RATE_OPTIONS} {...useStoreField(bluetooth, 'rateHz')} />
      <Select
        label="Datum shift"
        options={DATUM_SHIFT_OPTIONS}
        value={datumShift.value[0]}
        onChange={(eastM) => datumShift.onChange([eastM, 0])}
      />
      {captureName ? (
        <Button label={`Stop replaying ${captureName}`} onClick={() => void setCaptureFile()} />
      ) : (
        <label className="flex flex-col gap-1">
          Replay an NMEA capture
          <input type="file" onChange={(event) => void setCaptureFile(event.target.files?.[0])} />
        </label>
      )}
    </Section>
  );
}
