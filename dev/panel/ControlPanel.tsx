import { fontSizes } from '@plotside/core/tokens';
import { FONT_FAMILIES } from '@plotside/mobile/src/constants/typography';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createRoot } from 'react-dom/client';
import type { StandInStores } from '../browser-adapters.ts';
import type { DevState } from '../server/dev-state.ts';
import { createAdminClient } from '../support/admin-client.ts';
import { AdministratorControls } from './AdministratorControls.tsx';
import { watchBackendInstance } from './backend-watcher.ts';
import { CaptureControls } from './CaptureControls.tsx';
import { observeEnrolment } from './enrolment-observer.ts';
import { NetworkControls } from './NetworkControls.tsx';
import { PermissionControls } from './PermissionControls.tsx';
import { PhoneControls } from './PhoneControls.tsx';
import { PositionControls } from './PositionControls.tsx';
import { ReceiverControls } from './ReceiverControls.tsx';

interface ControlPanelOptions {
  backendUrl: string;
  devState: DevState;
  stores: StandInStores;
  phoneHttp: AxiosInstance;
}

/** Renders the controls of the world around the phone, in a React root of their own. */
export function renderControlPanel({
  backendUrl,
  devState,
  stores,
  phoneHttp,
}: ControlPanelOptions): void {
  const admin = createAdminClient({ baseUrl: backendUrl, apiKey: devState.apiKey });
  const enrolment = observeEnrolment(phoneHttp);
  watchBackendInstance(backendUrl, devState.instanceId);
  createRoot(document.getElementById('panel')!).render(
    <QueryClientProvider client={new QueryClient()}>
      <div
        className="max-w-3xl columns-[18rem] gap-3 text-ink-primary"
        style={{ fontFamily: FONT_FAMILIES.regular, fontSize: fontSizes.footnote }}
      >
        <AdministratorControls admin={admin} devState={devState} enrolment={enrolment} />
        <PositionControls admin={admin} stores={stores} />
        <NetworkControls backendUrl={backendUrl} initialFaults={devState.faults} stores={stores} />
        <PhoneControls stores={stores} />
        <ReceiverControls stores={stores} />
        <CaptureControls stores={stores} />
        <PermissionControls stores={stores} />
      </div>
    </QueryClientProvider>,
  );
}
