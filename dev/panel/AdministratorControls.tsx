import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { DevState } from '../server/dev-state.ts';
import type { AdminClient } from '../support/admin-client.ts';
import { Button, ButtonRow, Section } from './controls.tsx';
import type { ObservedEnrolment } from './enrolment-observer.ts';

interface AdministratorControlsProps {
  admin: AdminClient;
  devState: DevState;
  enrolment: StoreApi<ObservedEnrolment>;
}

export function AdministratorControls({
  admin,
  devState,
  enrolment,
}: AdministratorControlsProps): ReactElement {
  const observed = useStore(enrolment);
  const { mutate, error } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  function renderButton(
    label: string,
    field: keyof ObservedEnrolment,
    sendRequest: (value: string) => Promise<unknown>,
  ): ReactElement {
    const runAction = async (): Promise<void> => {
      await sendRequest(observed[field]!);
      enrolment.setState({ [field]: null });
    };
    return <Button label={label} disabled={!observed[field]} onClick={() => mutate(runAction)} />;
  }

  return (
    <Section title="Administrator">
      <p className="text-ink-secondary">
        {observed.pendingCode
          ? `The phone asks for approval with code ${observed.pendingCode}.`
          : 'No code is waiting. The phone notices a decision at its next request.'}
      </p>
      <ButtonRow>
        {renderButton('Approve', 'pendingCode', admin.approveDevice)}
        {renderButton('Deny', 'pendingCode', admin.denyDevice)}
        {renderButton('Revoke', 'approvedDeviceId', admin.revokeDevice)}
      </ButtonRow>
      {error && <p className="text-danger-text">{error.message}</p>}
      {devState.rosterUrl && (
        <p className="break-words text-ink-secondary">
          <a className="text-brand-pressed underline" href={devState.rosterUrl} target="_blank">
            Roster
          </a>
          : {devState.adminEmail}, password {devState.adminPassword}
        </p>
      )}
    </Section>
  );
}
