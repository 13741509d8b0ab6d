import type { ReactElement } from 'react';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { syncStrings } from '../../constants/strings/sync';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncStatus } from '../../services/sync/sync-status';
import type { UnsentEntry } from '../../services/sync/unsent-entries';
import { formatEntryTitle, formatPlots } from '../../utils/entry-text';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ProgressMeter } from '../ui/ProgressMeter';
import { SyncStateTag } from './SyncStateTag';

function describeReason(
  { failure, revision }: UnsentEntry,
  status: SyncStatus,
  retrySeconds: number,
): string {
  if (status.isDeviceRemoved) return syncStrings.waitingForEnrolment;
  if (status.mediaProgress?.entryId === revision.id) return syncStrings.sendingPhoto;
  if (!failure) return status.isOnline ? syncStrings.waitingInQueue : syncStrings.waitingForSignal;
  const cause = [syncStrings.failures[failure.kind], failure.message].filter(Boolean).join(': ');
  if (retrySeconds === 0) return cause;
  return `${cause} · ${status.isOnline ? syncStrings.formatNextAttempt(retrySeconds) : syncStrings.waitingForSignal}`;
}

export function UnsentEntryRow({ entry }: { entry: UnsentEntry }): ReactElement {
  const { revision, openTrial, syncState } = entry;
  const retrySeconds = useRemainingSeconds(entry.nextAttemptAtMs);
  const reason = useSyncStatus((status) => describeReason(entry, status, retrySeconds));
  const progress = useSyncStatus(({ mediaProgress }) =>
    mediaProgress?.entryId === revision.id ? mediaProgress : null,
  );
  const title = formatEntryTitle(revision, openTrial.getTrait);
  return (
    <ListRow
      icon={ENTRY_KIND_ICONS[revision.kind]}
      title={revision.deleted ? syncStrings.formatDeletion(title) : title}
      titleAccessory={<SyncStateTag syncState={syncState} />}
      subtitle={[
        `${formatPlots(revision.plotIds, openTrial.getPlot)} · ${openTrial.trial.name}`,
        `${revision.recorderName} · ${formatDateTime(revision.recordedAt)}`,
      ].join('\n')}
    >
      <AppText size="footnote" weight="medium" tone={syncState === 'failed' ? 'danger' : 'primary'}>
        {reason}
      </AppText>
      {progress && (
        <ProgressMeter label={reason} fraction={progress.transferredBytes / progress.totalBytes} />
      )}
    </ListRow>
  );
}
