import { formatCount, type DeviceSummary } from '@plotside/core';
import { formatAge, joinDetails } from '../ui/format.ts';

const PLATFORM_NAMES = new Map([
  ['android', 'Android'],
  ['ios', 'iOS'],
]);

export function getDeviceName({ name }: DeviceSummary): string {
  return name || 'Unnamed phone';
}

export function getStateLabel({ state, approvedAt }: DeviceSummary): string {
  if (state === 'approved') return 'Approved';
  return approvedAt ? 'Revoked' : 'Denied';
}

export function describeSoftware({ platform, appVersion }: DeviceSummary): string {
  return joinDetails(
    platform && (PLATFORM_NAMES.get(platform) ?? platform),
    appVersion && `Plotside ${appVersion}`,
  );
}

export function describeLastContact({ lastContactAt }: DeviceSummary): string {
  return lastContactAt ? `Last contact ${formatAge(lastContactAt)}` : 'No contact yet';
}

export function formatUnsentCount(unsentEntryCount: number): string {
  return formatCount(unsentEntryCount, 'unsent entry', 'unsent entries');
}
