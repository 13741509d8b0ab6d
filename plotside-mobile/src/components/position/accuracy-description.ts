import { formatAccuracy, type TrackedFix } from '@plotside/core';
import { positionStrings } from '../../constants/strings/position';
import type { LocationAccess } from '../../services/position/phone-location.service';
import type { PositionState } from '../../services/position/position.service';

export interface AccuracyDescription {
  status: TrackedFix['source'] | 'degraded' | 'searching' | 'off';
  label: string;
  warning?: string;
}

const BLOCKING_ACCESS_STATES: LocationAccess[] = ['requestable', 'denied', 'off'];

function formatFix(fix: TrackedFix): string {
  const { sources, formatEstimate, phoneStale, receiverOutages, unknownAccuracy } = positionStrings;
  if (fix.isStale) return fix.source === 'phone' ? phoneStale : receiverOutages.stale;
  const accuracy = fix.accuracyM === null ? unknownAccuracy : formatAccuracy(fix.accuracyM);
  if (fix.source === 'phone') return `${accuracy}, ${sources.phone}`;
  const text = `${accuracy}, ${sources[fix.fixMode]}`;
  return fix.isAccuracyEstimated ? formatEstimate(text) : text;
}

export function describeAccuracy(
  { fix, receiverOutage }: PositionState,
  locationAccess: LocationAccess,
): AccuracyDescription {
  const warning = receiverOutage ? positionStrings.receiverOutages[receiverOutage] : undefined;
  if (!fix) {
    return BLOCKING_ACCESS_STATES.includes(locationAccess)
      ? { status: 'off', label: positionStrings.locationOff, warning }
      : { status: 'searching', label: positionStrings.searching, warning };
  }
  const label = formatFix(fix);
  const status = fix.isStale || warning ? 'degraded' : fix.source;
  return { status, label, warning: warning === label ? undefined : warning };
}
