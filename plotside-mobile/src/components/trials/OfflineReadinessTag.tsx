import type { Trial } from '@plotside/core';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { trialStrings } from '../../constants/strings/trials';
import { useOfflineMapStatus } from '../../hooks/useOfflineMap';
import { StatusTag } from '../ui/StatusTag';

const READY_APPEARANCE = {
  label: trialStrings.readyOffline,
  tone: 'success',
  icon: Check,
} as const;

const APPEARANCES = {
  ready: READY_APPEARANCE,
  'no-imagery': READY_APPEARANCE,
  missing: { label: trialStrings.mapMissing, tone: 'neutral', icon: Download },
  downloading: { label: trialStrings.mapDownloading, tone: 'brand', icon: Download },
  outdated: { label: trialStrings.mapOutdated, tone: 'warning', icon: Download },
} as const;

export function OfflineReadinessTag({ trial }: { trial: Trial }): ReactElement | null {
  const { kind } = useOfflineMapStatus(trial);
  return kind === 'loading' ? null : <StatusTag {...APPEARANCES[kind]} />;
}
