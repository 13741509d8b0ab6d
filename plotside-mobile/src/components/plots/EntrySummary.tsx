import type { Revision } from '@plotside/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { plotStrings } from '../../constants/strings/plots';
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

/** What an entry says, who recorded it and when. */
export function EntrySummary({
  revision,
  maxLineCount,
  trailing,
  children,
}: EntrySummaryProps): ReactElement {
  const { getTrait } = useOpenTrial();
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
            {`${revision.recorderName} · ${formatDateTime(revision.recordedAt).replaceAll(' ', '\u00A0')}`}
          </AppText>
        </View>
        {trailing}
      </View>
      {body ? <AppText numberOfLines={maxLineCount}>{body}</AppText> : null}
      {children}
    </View>
  );
}
