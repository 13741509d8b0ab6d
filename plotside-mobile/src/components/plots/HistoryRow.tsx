import { colors } from '@plotside/core/tokens';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { plotStrings } from '../../constants/strings/plots';
import { syncStrings } from '../../constants/strings/sync';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import type { HistoryEntry } from '../../services/entries/entry.service';
import { SyncStateTag } from '../sync/SyncStateTag';
import { AppText } from '../ui/AppText';
import { StatusTag } from '../ui/StatusTag';
import { EntrySummary } from './EntrySummary';
import { PhotoThumbnail } from './PhotoThumbnail';

interface HistoryRowProps {
  entry: HistoryEntry;
  onOpenPhoto(mediaId: string): void;
  /** Absent for another recorder's entry, which is read-only. */
  onOpenActions?(): void;
}

function EntryTags({ entry }: Pick<HistoryRowProps, 'entry'>): ReactElement {
  const { revision, syncState, sampleStatus } = entry;
  const { subsampleNumber = 1, plotIds } = revision;
  const trait = useOpenTrial().getTrait(revision.traitId ?? '');
  const subsampleCount = Math.max(trait?.subsampleCount ?? 1, subsampleNumber);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <SyncStateTag syncState={syncState} />
      {revision.outOfRange && (
        <StatusTag tone="warning" icon={TriangleAlert} label={plotStrings.outOfRange} />
      )}
      {sampleStatus && (
        <StatusTag tone="brand" label={captureStrings.sampleStatuses[sampleStatus]} />
      )}
      {subsampleCount > 1 && (
        <StatusTag
          tone="neutral"
          label={captureStrings.formatSubsample(subsampleNumber, subsampleCount)}
        />
      )}
      {plotIds.length > 1 && (
        <StatusTag
          tone="neutral"
          icon={Layers}
          label={plotStrings.formatGathered(revision.kind, plotIds.length)}
        />
      )}
      {revision.revision > 1 && (
        <StatusTag tone="neutral" icon={Pencil} label={plotStrings.edited} />
      )}
    </View>
  );
}

export function HistoryRow({ entry, onOpenPhoto, onOpenActions }: HistoryRowProps): ReactElement {
  const { revision, syncState, failure } = entry;
  return (
    <View role="article">
      <EntrySummary
        revision={revision}
        trailing={
          onOpenActions && (
            <Pressable
              role="button"
              aria-label={plotStrings.changeEntry}
              onPress={onOpenActions}
              className="-mx-3 -my-1 h-touch w-touch items-center justify-center rounded-full active:bg-divider"
            >
              <EllipsisVertical color={colors.ink.secondary} size={22} />
            </Pressable>
          )
        }
      >
        {revision.mediaIds.map((mediaId) => (
          <PhotoThumbnail
            key={mediaId}
            mediaId={mediaId}
            className="h-32 rounded-input"
            onPress={() => onOpenPhoto(mediaId)}
          />
        ))}
        <EntryTags entry={entry} />
        {syncState === 'failed' && failure && (
          <AppText size="footnote" tone="danger">
            {failure.message ?? syncStrings.failures[failure.kind]}
          </AppText>
        )}
      </EntrySummary>
    </View>
  );
}
