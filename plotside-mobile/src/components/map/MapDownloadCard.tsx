import type { Trial } from '@plotside/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { offlineMapStrings } from '../../constants/strings/map';
import type { Tone } from '../../constants/tones';
import { useOfflineMapService, useOfflineMapStatus } from '../../hooks/useOfflineMap';
import type { OfflineMapStatus } from '../../services/map/offline-map-status';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressMeter } from '../ui/ProgressMeter';
import { SurfaceCard } from '../ui/SurfaceCard';

function describeStatus({
  kind,
  estimatedBytes,
  storedBytes,
  downloadRatio,
}: OfflineMapStatus): [string, Tone] {
  switch (kind) {
    case 'loading':
      return [offlineMapStrings.checking, 'neutral'];
    case 'no-imagery':
      return [offlineMapStrings.noImagery, 'neutral'];
    case 'missing':
      return [offlineMapStrings.formatMissing(estimatedBytes), 'brand'];
    case 'downloading':
      return [offlineMapStrings.formatDownloading(downloadRatio, estimatedBytes), 'brand'];
    case 'outdated':
      return [offlineMapStrings.formatOutdated(storedBytes, estimatedBytes), 'warning'];
    case 'ready':
      return [offlineMapStrings.formatReady(storedBytes), 'success'];
  }
}

/** The state and size of one trial's downloaded imagery, with the actions that change it. */
export function MapDownloadCard({ trial }: { trial: Trial }): ReactElement {
  const { downloadMap, cancelDownload, removeMap } = useOfflineMapService();
  const status = useOfflineMapStatus(trial);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { kind, failure } = status;
  const [subtitle, tone] = describeStatus(status);
  const canRemove = status.storedBytes > 0 && kind !== 'downloading';

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    void removeMap(trial.id);
  }

  return (
    <SurfaceCard role="group" aria-label={trial.name}>
      <ListRow
        icon={kind === 'ready' ? CircleCheck : MapIcon}
        iconTone={tone}
        title={trial.name}
        subtitle={subtitle}
      />
      {kind === 'downloading' && (
        <View className="gap-1 px-card pb-1">
          <ProgressMeter label={offlineMapStrings.progress} fraction={status.downloadRatio} />
          <ActionButton
            variant="text"
            isCompact
            label={offlineMapStrings.cancel}
            onPress={() => cancelDownload(trial.id)}
          />
        </View>
      )}
      {(kind === 'missing' || kind === 'outdated') && (
        <View className="gap-2 px-card pb-3">
          {failure ? <Notice tone="warning" message={offlineMapStrings.failures[failure]} /> : null}
          <ActionButton
            variant="secondary"
            isCompact
            icon={Download}
            label={offlineMapStrings.download}
            onPress={() => void downloadMap(trial)}
          />
        </View>
      )}
      {canRemove && (
        <ActionButton
          variant="text"
          isCompact
          className="border-t border-divider"
          label={offlineMapStrings.remove}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={offlineMapStrings.removeTitle}
          message={offlineMapStrings.removeMessage}
          action={{
            variant: 'danger',
            label: offlineMapStrings.confirmRemoval,
            onPress: confirmRemoval,
          }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </SurfaceCard>
  );
}
