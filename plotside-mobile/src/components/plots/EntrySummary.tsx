import type { Revision } from '@plotside/core';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { plotStrings } from '../../constants/strings/plots';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { formatEntryTitle } from '../../utils/entry-text';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';

interface EntrySummaryProps {
  revision: Revision;
  /** Shortens the entry's free text. */
  maxLineCount?: number;
  /** A control beside the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

function formatEntryBody({ sample, text }: Revision): string | undefined {
  if (!sample) return text;
  const { sampleType, labRequest } = sample;
  return labRequest ? `${sampleType} · ${plotStrings.formatLabRequest(labRequest)}` : sampleType;
}

/** Omits the current year. */
function formatRecordedAt(recordedAt: string, nowMs: number): string {
  const time = dayjs(recordedAt);
  return time.isSame(nowMs, 'year') ? time.format('D MMM, HH:mm') : formatDateTime(recordedAt);
}

/** What an entry says, who recorded it and when. */
export function EntrySummary({
  revision,
  maxLineCount,
  trailing,
  children,
}: EntrySummaryProps): ReactElement {
  const { getTrait } = useOpenTrial();
  const { clock } = useAdapters();
  const body = formatEntryBody(revision);
  return (
    <View className="gap-2 px-card py-3">
      <View className="flex-row items-center gap-3">
        <IconCircle
          icon={ENTRY_KIND_ICONS[revision.kind]}
          tone={revision.outOfRange ? 'warning' : 'brand'}
        />
        <View className="flex-1 gap-0.5">
          <AppText size="headline" weight="medium" numberOfLines={maxLineCount}>
            {formatEntryTitle(revision, getTrait)}
          </AppText>
          <AppText size="footnote" tone="secondary">
            {`${revision.recorderName} · ${formatRecordedAt(revision.recordedAt, clock.getTimeMs())}`}
          </AppText>
        </View>
        {trailing}
      </View>
      {body || children ? (
        <View className="ml-10 gap-2 pl-3">
          {body ? <AppText numberOfLines={maxLineCount}>{body}</AppText> : null}
          {children}
        </View>
      ) : null}
    </View>
  );
}
