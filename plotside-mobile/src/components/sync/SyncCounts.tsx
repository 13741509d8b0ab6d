import { formatInteger } from '@plotside/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { entryStrings } from '../../constants/strings/entries';
import { syncStrings } from '../../constants/strings/sync';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AppText } from '../ui/AppText';
import { ProgressMeter } from '../ui/ProgressMeter';
import { SurfaceCard } from '../ui/SurfaceCard';
import { SyncStateTag } from './SyncStateTag';

const SYNC_STATES = ['sent', 'queued', 'failed'] as const;

function UploadProgressLine(): ReactElement | null {
  const progress = useSyncStatus((status) => status.uploadProgress);
  if (!progress) return null;
  const label = syncStrings.formatUploadProgress(progress.completedCount, progress.totalCount);
  return (
    <View className="gap-1.5 px-card">
      <ProgressMeter label={label} fraction={progress.completedCount / progress.totalCount} />
      <AppText size="footnote" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

export function SyncCounts(): ReactElement {
  const counts = useSyncStatus((status) => ({
    sent: status.sentCount,
    queued: status.waitingCount,
    failed: status.failedCount,
  }));
  return (
    <SurfaceCard className="gap-card py-card">
      <View className="flex-row">
        {SYNC_STATES.map((syncState, index) => (
          <View
            key={syncState}
            accessible
            role="group"
            aria-label={`${entryStrings.syncStates[syncState]}: ${counts[syncState]}`}
            className={`flex-1 items-center gap-1 ${index > 0 ? 'border-l border-divider' : ''}`}
          >
            <AppText
              size={counts[syncState] < 10_000 ? 'display' : 'heading'}
              weight="bold"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              className="grow"
            >
              {formatInteger(counts[syncState])}
            </AppText>
            <View>
              <SyncStateTag syncState={syncState} />
            </View>
          </View>
        ))}
      </View>
      <UploadProgressLine />
    </SurfaceCard>
  );
}
