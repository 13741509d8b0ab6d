import { selectTraitItems } from '@plotside/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { errorStrings } from '../../constants/strings/errors';
import { progressStrings } from '../../constants/strings/progress';
import { scoringStrings } from '../../constants/strings/scoring';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringService } from '../../hooks/useScoring';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import type { RunnerState } from '../../services/scoring/session-runner';
import { openProgress } from '../../utils/progress-route';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import type { ShowSheetProps } from './PanelSheet';

export function EndView({ run, onShowSheet }: ShowSheetProps & { run: ActiveRun }): ReactElement {
  const { startScoring, guardKeys } = useScoringService();
  const trialId = useOpenTrial().trial.id;
  const hasWalked = useRunnerState(({ session }) => session.lastPlotId !== null);
  const { plan, route, items } = run;
  const traitItems = selectTraitItems(items);
  const remainingPlots = route.plots.filter(({ id }) =>
    traitItems.some((item) => !item.getSummary(id).isComplete),
  );
  const [firstPlot] = remainingPlots;
  const strings = scoringStrings.end;
  return (
    <>
      {hasWalked && (
        <ActionButton
          variant="secondary"
          isCompact
          label={strings.deny}
          onPress={() => onShowSheet('review')}
        />
      )}
      {firstPlot && (
        <ActionButton
          variant="secondary"
          isCompact
          label={strings.formatScoreRemaining(remainingPlots.length)}
          onPress={() =>
            startScoring({ plan: { ...plan, isSkippingRecorded: true }, route, firstPlot }).then(
              guardKeys,
            )
          }
        />
      )}
      <ActionButton label={progressStrings.title} onPress={() => openProgress(trialId)} />
    </>
  );
}

export function FailureView({
  failure,
}: {
  failure: NonNullable<RunnerState['failure']>;
}): ReactElement {
  const { runner, guardKeys } = useScoringService();
  const { write, errorCode, laterTapCount } = failure;
  const label = useOpenTrial().getPlot(write.step.plotId)?.label ?? '';
  const strings = scoringStrings.failure;
  const reason = errorStrings.reasons[errorCode];

  function resolveFailure(resolve: () => void): void {
    resolve();
    guardKeys();
  }

  return (
    <>
      <Notice
        tone="danger"
        title={
          write.kind === 'delete'
            ? strings.formatNotUndone(label)
            : strings.formatNotSaved(
                scoringStrings.formatReading(write.trait, write.reading),
                label,
              )
        }
        message={laterTapCount > 0 ? `${reason} ${strings.formatLaterTaps(laterTapCount)}` : reason}
      />
      <View className="flex-row gap-1.5">
        <ActionButton
          variant="danger"
          label={strings.discard}
          onPress={() => resolveFailure(runner.discardWrite)}
        />
        <ActionButton
          className="flex-1"
          label={commonStrings.tryAgain}
          onPress={() => resolveFailure(runner.retryWrite)}
        />
      </View>
    </>
  );
}
