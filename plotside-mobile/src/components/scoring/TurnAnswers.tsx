import { hasRevisableObservations } from '@plotside/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scoringStrings } from '../../constants/strings/scoring';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringService } from '../../hooks/useScoring';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import type { ShowSheetProps } from './PanelSheet';

const strings = scoringStrings.turn;

/**
 * A recorder who is one tap behind is asked about the plot that they have just scored, and does
 * stand at it. Only the plot of their last score shows that they are out of step.
 */
function useTurnHint(run: ActiveRun): string | null {
  const { getContext } = useScoringService();
  const { getPlot } = useOpenTrial();
  return useRunnerState(({ session: { step, history } }) => {
    const context = getContext(run);
    if (step && !context.isSkippingRecorded && hasRevisableObservations(context, step.plotId)) {
      return strings.alreadyScored;
    }
    const lastSave = history.filter(({ entryId }) => entryId).at(-1);
    const plot = lastSave && getPlot(lastSave.step.plotId);
    return plot ? strings.formatLastScore(plot.label) : null;
  });
}

/** Sits above the keys, so that a tap meant as the next score cannot answer the question. */
export function TurnAnswers({
  run,
  onShowSheet,
}: ShowSheetProps & { run: ActiveRun }): ReactElement {
  const { pressInput } = useScoringService();
  const hint = useTurnHint(run);
  return (
    <>
      {hint ? (
        <AppText
          size="footnote"
          weight="bold"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="px-1"
        >
          {hint}
        </AppText>
      ) : null}
      <View className="flex-row gap-1.5">
        <ActionButton
          className="flex-1"
          variant="secondary"
          label={strings.deny}
          onPress={() => onShowSheet('review')}
        />
        <ActionButton
          className="flex-1"
          label={strings.confirm}
          onPress={() => pressInput({ type: 'confirm-turn' })}
        />
      </View>
    </>
  );
}
