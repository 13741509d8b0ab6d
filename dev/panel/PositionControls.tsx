import { formatAccuracy } from '@plotside/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { StandInStores } from '../browser-adapters.ts';
import type { AdminClient } from '../support/admin-client.ts';
import { Section, Select, useStoreField } from './controls.tsx';
import { WalkControls } from './WalkControls.tsx';

const ACCURACY_OPTIONS = Object.fromEntries(
  [0.02, 0.3, 1, 3.2, 15].map((accuracyM) => [formatAccuracy(accuracyM), accuracyM]),
);
const URL_POLL_INTERVAL_MS = 200;

/** The router changes the URL with `pushState`, which fires no event. */
function subscribeToUrl(listener: () => void): () => void {
  const timer = setInterval(listener, URL_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getOpenTrialId(): string {
  return decodeURIComponent(/^\/trials\/([^/]+)/.exec(location.pathname)?.[1] ?? '');
}

export function PositionControls({
  admin,
  stores,
}: {
  admin: AdminClient;
  stores: StandInStores;
}): ReactElement {
  const trialId = useSyncExternalStore(subscribeToUrl, getOpenTrialId);
  const { data: trialDetail } = useQuery({
    queryKey: ['trial', trialId],
    queryFn: trialId ? () => admin.getTrial(trialId) : skipToken,
  });
  const isGpsInUse = useStore(stores.location, (state) => state.subscriptionCount > 0);
  return (
    <Section title="Position">
      {trialDetail ? (
        <WalkControls key={trialId} {...trialDetail} position={stores.position} />
      ) : (
        <p className="text-ink-secondary">Open a trial on the phone to walk its plots.</p>
      )}
      <Select
        label="Phone GPS accuracy"
        options={ACCURACY_OPTIONS}
        {...useStoreField(stores.location, 'accuracyM')}
      />
      <p className="text-ink-secondary">Location indicator: {isGpsInUse ? 'on' : 'off'}</p>
    </Section>
  );
}
