import type { Plot, PlotStatus, Target, TargetSource } from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import { mapStrings } from '../../constants/strings/map';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTraitProgress } from '../../hooks/useTraitProgress';
import { formatTraitValue } from '../../utils/entry-text';
import { AppText } from '../ui/AppText';
import { StatusTag } from '../ui/StatusTag';

const MAX_LARGE_TITLE_LENGTH = 20;
const MAX_LISTED_LABEL_COUNT = 20;

const SOURCE_ICONS: Record<TargetSource, LucideIcon> = {
  gathered: Grid2x2Plus,
  tapped: Pointer,
  order: Footprints,
  proposal: LocateFixed,
};

const STATUS_APPEARANCES: Record<
  Exclude<PlotStatus, 'unrecorded'>,
  { tone: Tone; icon?: LucideIcon }
> = {
  partial: { tone: 'neutral' },
  recorded: { tone: 'success', icon: Check },
  flagged: { tone: 'warning', icon: TriangleAlert },
  unscorable: { tone: 'neutral' },
};

/** What the plot already has for the current trait. */
function PlotValueTag({ plot }: { plot: Plot }): ReactElement | null {
  const { trait } = useStickyTrait();
  const summary = useTraitProgress(trait)?.getSummary(plot.id);
  if (!trait || !summary || summary.status === 'unrecorded') return null;
  const { status, value, observations } = summary;
  const valueText = value === null ? mapStrings.cannotScore : formatTraitValue(trait, value);
  const label =
    status === 'partial'
      ? mapStrings.formatProgress(observations.length, trait.subsampleCount)
      : valueText;
  return (
    <View className="max-w-[45%]">
      <StatusTag {...STATUS_APPEARANCES[status]} label={label} numberOfLines={1} />
    </View>
  );
}

export function TargetSourceLine({
  source,
  detail,
}: {
  source: TargetSource;
  detail: string;
}): ReactElement {
  const tone = source === 'proposal' ? 'brand' : 'neutral';
  const SourceIcon = SOURCE_ICONS[source];
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <SourceIcon color={TONE_COLORS[tone].text} size={14} />
      <AppText size="footnote" weight="bold" tone={tone}>
        {mapStrings.targetSources[source]}
      </AppText>
      <AppText size="footnote" tone="secondary" numberOfLines={1} className="ml-1 shrink">
        {detail}
      </AppText>
    </View>
  );
}

interface TargetSummaryProps {
  target: Target;
  onPress(): void;
}

/** Names the target, and says how it was reached. */
export function TargetSummary({
  target: { source, plots },
  onPress,
}: TargetSummaryProps): ReactElement {
  const plot = source === 'gathered' ? undefined : plots[0];
  const title = plot
    ? entryStrings.formatPlotLabel(plot.label)
    : mapStrings.formatSelectedCount(plots.length);
  const detail = plot
    ? commonStrings.formatPlotPosition(plot)
    : plots
        .slice(0, MAX_LISTED_LABEL_COUNT)
        .map(({ label }) => label)
        .join(', ');

  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  const valueTag = plot && <PlotValueTag plot={plot} />;

  return (
    <Pressable
      role="button"
      accessibilityHint={plot ? mapStrings.plotDetailHint : mapStrings.gatheredHint}
      className="min-h-touch flex-1 justify-center active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <AppText size={isTitleLong ? 'body' : 'heading'} weight="bold" className="min-w-0 shrink">
          {title}
        </AppText>
        <ChevronRight color={colors.ink.tertiary} size={20} />
        {!isTitleLong && valueTag}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <TargetSourceLine source={source} detail={detail} />
        {isTitleLong && valueTag}
      </View>
    </Pressable>
  );
}
