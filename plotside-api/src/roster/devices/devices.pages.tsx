import { DEVICE_CODE_LENGTH, type DeviceSummary } from '@plotside/core';
import { Ban, Smartphone } from 'lucide';
import type { VNode } from 'preact';
import { createPath, ROSTER_PATH } from '../http/paths.ts';
import {
  FactList,
  ListRow,
  MessageCard,
  Notice,
  Panel,
  RowGroup,
  StatusTag,
} from '../ui/content.tsx';
import { formatAge, formatDate, formatTime, joinDetails } from '../ui/format.ts';
import { DangerActions, FormField, PostForm } from '../ui/forms.tsx';
import { PageLayout } from '../ui/layout.tsx';
import {
  describeLastContact,
  describeSoftware,
  formatUnsentCount,
  getDeviceName,
  getStateLabel,
} from './device-text.ts';

interface DeviceProps {
  device: DeviceSummary;
}

function UnsentTag({ device: { unsentEntryCount } }: DeviceProps): VNode {
  if (unsentEntryCount === null) return <StatusTag>Not reported yet</StatusTag>;
  if (unsentEntryCount === 0) return <StatusTag tone="success">All sent</StatusTag>;
  return <StatusTag tone="warning">{formatUnsentCount(unsentEntryCount)}</StatusTag>;
}

function renderDeviceRow(device: DeviceSummary): VNode {
  const { revokedAt, samplePrefix, unsentEntryCount } = device;
  const status = revokedAt
    ? `${getStateLabel(device)} ${formatDate(revokedAt)}`
    : describeLastContact(device);
  return (
    <ListRow
      icon={revokedAt ? Ban : Smartphone}
      title={getDeviceName(device)}
      detail={joinDetails(samplePrefix, status)}
      path={createPath('devices', device.id)}
    >
      {(!revokedAt || Boolean(unsentEntryCount)) && <UnsentTag device={device} />}
    </ListRow>
  );
}

function renderEvent(time: string | null, detail: string): VNode | null {
  if (!time) return null;
  return (
    <>
      <time dateTime={time}>{formatTime(time)}</time> <small>{detail}</small>
    </>
  );
}

export function DeviceListPage({ devices }: { devices: DeviceSummary[] }): VNode {
  return (
    <PageLayout
      section="devices"
      title="Devices"
      subtitle="The phones that record for your organisation."
    >
      <Panel title="Approve a phone">
        <p>Enter the {DEVICE_CODE_LENGTH}-character code that Plotside shows on the phone.</p>
        <form class="inline-form" action={createPath('enrolment')} noValidate>
          <FormField
            name="code"
            label="Device code"
            class="device-code"
            autocapitalize="characters"
          />
          <button class="button primary">Continue</button>
        </form>
      </Panel>
      {devices.length === 0 && (
        <MessageCard
          icon={Smartphone}
          title="No phones yet"
          text="Open Plotside on a phone that has signal, and it shows a code to enter here."
        />
      )}
      <RowGroup title="Approved">
        {devices.filter(({ state }) => state === 'approved').map(renderDeviceRow)}
      </RowGroup>
      <RowGroup title="Revoked or denied">
        {devices.filter(({ state }) => state === 'revoked').map(renderDeviceRow)}
      </RowGroup>
    </PageLayout>
  );
}

export function EnrolmentPage({ device, code }: DeviceProps & { code: string }): VNode {
  return (
    <PageLayout section="devices" title="Approve this phone?" backPath={ROSTER_PATH}>
      <Panel>
        <FactList
          facts={{
            Code: <span class="device-code">{code}</span>,
            Phone: getDeviceName(device),
            Software: describeSoftware(device),
            Asked: formatAge(device.createdAt),
          }}
        />
      </Panel>
      <Panel>
        <p>
          An approved phone can read all your trials and entries, and record new ones. Approve it
          only if you know who holds it.
        </p>
        <PostForm action={createPath('enrolment', 'approve')}>
          <input type="hidden" name="code" value={code} />
          <FormField
            name="name"
            label="Name in the roster"
            hint="For example, “Trials van phone”."
            value={getDeviceName(device)}
          />
          <div class="actions">
            <button class="button primary">Approve</button>
            <button class="button danger" formaction={createPath('enrolment', 'deny')}>
              Deny
            </button>
          </div>
        </PostForm>
      </Panel>
    </PageLayout>
  );
}

export function DevicePage({ device }: DeviceProps): VNode {
  const { id, approvedAt, lastContactAt } = device;
  const isApproved = device.state === 'approved';
  return (
    <PageLayout
      section="devices"
      title={getDeviceName(device)}
      subtitle={describeSoftware(device)}
      backPath={ROSTER_PATH}
    >
      <Panel>
        <FactList
          facts={{
            Status: (
              <StatusTag tone={isApproved ? 'success' : undefined}>
                {getStateLabel(device)}
              </StatusTag>
            ),
            'Last contact': lastContactAt
              ? renderEvent(lastContactAt, formatAge(lastContactAt))
              : approvedAt && 'None yet',
            'Last report': approvedAt && <UnsentTag device={device} />,
            'Sample prefix': device.samplePrefix,
            Approved: renderEvent(approvedAt, `by ${device.approvedBy}`),
            [approvedAt ? 'Revoked' : 'Denied']: renderEvent(
              device.revokedAt,
              `by ${device.revokedBy}`,
            ),
          }}
        />
      </Panel>
      <Panel title="Rename">
        <PostForm action={createPath('devices', id)} isInline>
          <FormField name="name" label="Name in the roster" value={getDeviceName(device)} />
          <button class="button primary">Save name</button>
        </PostForm>
      </Panel>
      {isApproved ? (
        <Panel title="Lost or retired?">
          <p>Revoking locks the app and stops the phone sending or receiving anything.</p>
          <div class="actions">
            <a class="button danger" href={createPath('devices', id, 'revoke')}>
              Revoke device
            </a>
          </div>
        </Panel>
      ) : (
        <Panel title="To use this phone again">
          <p>
            Get a new code on the phone and approve it here. Any entries that it holds are then
            sent.
          </p>
        </Panel>
      )}
    </PageLayout>
  );
}

export function RevocationPage({ device }: DeviceProps): VNode {
  const devicePath = createPath('devices', device.id);
  const unsentEntryCount = device.unsentEntryCount ?? 0;
  return (
    <PageLayout section="devices" title="Revoke this phone?" backPath={devicePath}>
      <Panel title={getDeviceName(device)}>
        <p>{describeLastContact(device)}</p>
        {unsentEntryCount > 0 && (
          <Notice tone="warning">
            <strong>This phone holds {formatUnsentCount(unsentEntryCount)}</strong> If you can, let
            it finish sending first.
          </Notice>
        )}
        <p>
          The app locks when the phone next has signal. Whatever it has not sent, including anything
          recorded since its last contact, stays on the phone and reaches you only if you approve it
          again.
        </p>
        <PostForm action={createPath('devices', device.id, 'revoke')}>
          <input type="hidden" name="shownUnsentCount" value={unsentEntryCount} />
          <DangerActions
            label={unsentEntryCount > 0 ? 'Revoke anyway' : 'Revoke device'}
            cancelPath={devicePath}
          />
        </PostForm>
      </Panel>
    </PageLayout>
  );
}
