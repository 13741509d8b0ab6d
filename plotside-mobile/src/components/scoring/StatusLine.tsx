import { findFlaggedStep, findVisitItem, selectTraitItems, type Plot } from '@plotside/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { captureStrings } from '../../constants/strings/capture';
import { mapStrings } from '../../constants/strings/map';
import { scoringStrings } from '../../constants/strings/scoring';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState } from '../../hooks/useScoring';
import { useTraitProgress } from '../../hooks/useTraitProgress';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import type { RunnerState } from '../../services/scoring/session-runner';
import { AppText } from '../ui/AppText';

const strings = scoringStrings.panel;

interface Status {
  tone: Tone;
  icon: LucideIcon;
  text: string;
  warning?: string;
}

function describeStatus(
  { session, refusal }: RunnerState,
  { items }: ActiveRun,
  getPlot: (plotId: string) => Plot | undefined,
): Status | null {
  if (refusal) return { tone: 'danger', icon: CircleAlert, text: strings.refusals[refusal] };
  const flagged = findFlaggedStep(session, items);
  const passed = flagged ?? session.history.at(-1);
  const item = passed && findVisitItem(items, passed.step);
  if (!passed || !item) return null;

  const label = getPlot(passed.step.plotId)?.label ?? '';
  if (!passed.entryId)
    return {
      tone: 'neutral',
      icon: SkipForward,
      text: strings.formatSkipped(label, passed.step.subsampleNumber > 1),
    };
  const trait = item.kind === 'measurement' ? item.trait : undefined;
  const saved = passed.reading ? scoringStrings.formatReading(trait, passed.reading) : item.kind;
  const text = strings.formatSaved(saved, label);
  return flagged && trait
    ? {
        tone: 'warning',
        icon: TriangleAlert,
        text,
        warning: captureStrings.formatOutOfRange(trait),
      }
    : { tone: 'success', icon: CircleCheck, text };
}

const StatusIcon = memo(function StatusIcon({
  icon: Icon,
  tone,
}: Omit<Status, 'text'>): ReactElement {
  return <Icon color={TONE_COLORS[tone].text} size={15} />;
});

/** What the last tap did, and how many plots are done. */
export const StatusLine = memo(function StatusLine({ run }: { run: ActiveRun }): ReactElement {
  const { plots, getPlot } = useOpenTrial();
  const status = useRunnerState(useShallow((state) => describeStatus(state, run, getPlot)));
  const progress = useTraitProgress(selectTraitItems(run.items)[0]?.trait ?? null);
  const isAlert = status?.tone === 'warning' || status?.tone === 'danger';
  const textProps = {
    size: 'footnote',
    weight: 'medium',
    maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
  } as const;
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      className="min-h-[25px] flex-row items-center gap-1.5 rounded-chip px-2 py-1"
      style={{ backgroundColor: TONE_COLORS[status?.tone ?? 'neutral'].background }}
    >
      {status && <StatusIcon icon={status.icon} tone={status.tone} />}
      <View className="flex-1">
        {status?.warning ? (
          <AppText {...textProps} tone="warning" weight="bold">
            {status.warning}
          </AppText>
        ) : null}
        <AppText
          {...textProps}
          tone={status?.tone ?? 'neutral'}
          numberOfLines={status?.tone === 'danger' ? 2 : 1}
        >
          {status?.text ?? strings.ready}
        </AppText>
      </View>
      {progress && !isAlert && (
        <AppText {...textProps} tone="secondary">
          {mapStrings.formatProgress(progress.completeCount, plots.length)}
        </AppText>
      )}
    </View>
  );
});
