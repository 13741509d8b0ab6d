import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { StandInStores } from '../browser-adapters.ts';
import { DEFAULT_FREE_BYTES } from '../stand-ins/simulated-phone.ts';
import { resetPhone } from '../stand-ins/storage.ts';
import { Button, ButtonRow, Checkbox, Section, Select, useStoreField } from './controls.tsx';

const MINUTE_MS = 60_000;
const STORAGE_OPTIONS = { '24 GB': DEFAULT_FREE_BYTES, '300 MB': 300e6, Full: 0 };
const CLOCK_OPTIONS = {
  Correct: 0,
  '11 min ahead': 11 * MINUTE_MS,
  'A week ahead': 7 * 24 * 60 * MINUTE_MS,
};
const CAMERA_OPTIONS = {
  'Takes a photo': 'photo',
  'Is cancelled': 'cancel',
  'Kills the app': 'process-death',
} as const;

export function PhoneControls({ stores }: { stores: StandInStores }): ReactElement {
  const screenLock = useStoreField(stores.phone, 'isScreenLocked');
  const lockScreen = (
    <button
      className="absolute inset-0 z-10 bg-ink-primary text-ink-inverse"
      onClick={() => screenLock.onChange(false)}
    >
      The app is in the background. Click to return.
    </button>
  );
  return (
    <Section title="Phone">
      <Checkbox label="Lock the screen" {...screenLock} />
      {screenLock.value && createPortal(lockScreen, document.getElementById('root')!)}
      <Select
        label="Free storage"
        options={STORAGE_OPTIONS}
        {...useStoreField(stores.phone, 'freeBytes')}
      />
      <Select
        label="Clock"
        options={CLOCK_OPTIONS}
        {...useStoreField(stores.phone, 'clockOffsetMs')}
      />
      <Select
        label="The camera"
        options={CAMERA_OPTIONS}
        {...useStoreField(stores.camera, 'outcome')}
      />
      <ButtonRow>
        <Button label="Restart app" onClick={() => location.assign('/')} />
        <Button label="Reset phone" onClick={resetPhone} />
      </ButtonRow>
    </Section>
  );
}
