import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import type { StandInStores } from '../browser-adapters.ts';
import type { Faults } from '../server/dev-state.ts';
import { Checkbox, Section, Select, useStoreField } from './controls.tsx';

const LATENCY_OPTIONS = { None: 0, '300 ms': 300, '3 s': 3_000, '60 s': 60_000 };

interface NetworkControlsProps {
  backendUrl: string;
  initialFaults: Faults;
  stores: StandInStores;
}

export function NetworkControls({
  backendUrl,
  initialFaults,
  stores,
}: NetworkControlsProps): ReactElement {
  const [faults] = useState(() => createStore<Faults>(() => initialFaults));
  useEffect(
    () => faults.subscribe((state) => void axios.put(`${backendUrl}/dev/faults`, state)),
    [backendUrl, faults],
  );
  return (
    <Section title="Network">
      <Checkbox label="Airplane mode" {...useStoreField(stores.phone, 'isAirplaneMode')} />
      <Checkbox label="Server offline" {...useStoreField(faults, 'isOffline')} />
      <Checkbox label="Server refuses entries" {...useStoreField(faults, 'isRefusing')} />
      <Select label="Latency" options={LATENCY_OPTIONS} {...useStoreField(faults, 'latencyMs')} />
    </Section>
  );
}
