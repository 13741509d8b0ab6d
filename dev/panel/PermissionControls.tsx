import type { ReactElement } from 'react';
import type { StandInStores } from '../browser-adapters.ts';
import { Checkbox, Section, Select, useStoreField } from './controls.tsx';

const OPTIONS = { Ask: 'undetermined', Allowed: 'granted', Denied: 'denied' } as const;

/** Stands in for the app's page in the system settings. */
export function PermissionControls({ stores }: { stores: StandInStores }): ReactElement {
  return (
    <Section title="Permissions">
      <Select
        label="Location"
        options={OPTIONS}
        {...useStoreField(stores.location, 'permission')}
      />
      <Checkbox label="Precise location" {...useStoreField(stores.location, 'isPrecise')} />
      <Checkbox label="Location services" {...useStoreField(stores.location, 'isServiceEnabled')} />
      <Select
        label="Bluetooth"
        options={OPTIONS}
        {...useStoreField(stores.bluetooth, 'permission')}
      />
      <Select label="Camera" options={OPTIONS} {...useStoreField(stores.camera, 'permission')} />
      <Select
        label="Microphone"
        options={OPTIONS}
        {...useStoreField(stores.dictation, 'permission')}
      />
    </Section>
  );
}
