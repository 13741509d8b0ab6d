import { findPreviousStep, findVisitItem } from '@plotside/core';
import Ban from 'lucide-react-native/icons/ban';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { captureStrings } from '../../constants/strings/capture';
import { scoringStrings } from '../../constants/strings/scoring';
import { useRunnerState, useScoringService } from '../../hooks/useScoring';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { PanelButton } from './PanelButton';
import type { ShowSheetProps } from './PanelSheet';

const strings = scoringStrings.panel;

export const StepActions = memo(function StepActions({
  run,
  onShowSheet,
}: ShowSheetProps & { run: ActiveRun }): ReactElement {
  const { freezeTarget, pressInput, getContext } = useScoringService();
  const { hasPrevious, canUndo, itemKind, hasSubsamples } = useRunnerState(
    useShallow(({ session }) => {
      const step = session.isTurnPending ? null : session.step;
      return {
        hasPrevious:
          session.history.length > 0 || findPreviousStep(session, getContext(run)) !== null,
        canUndo: session.history.length > 0 || session.typedText !== '',
        itemKind: findVisitItem(run.items, step)?.kind,
        hasSubsamples: step !== null && step.subsampleNumber > 1,
      };
    }),
  );
  return (
    <View className="flex-row gap-1.5">
      <PanelButton
        icon={SkipBack}
        label={strings.previous}
        isDisabled={!hasPrevious}
        onPress={() => pressInput({ type: 'previous' })}
      />
      <PanelButton
        icon={Undo2}
        label={strings.undo}
        isDisabled={!canUndo}
        onPress={() => pressInput({ type: 'undo' })}
      />
      <PanelButton
        icon={Ban}
        label={captureStrings.cannotScore}
        isDisabled={itemKind !== 'measurement'}
        onPress={() => {
          freezeTarget();
          onShowSheet('missing');
        }}
      />
      <PanelButton
        icon={SkipForward}
        label={hasSubsamples ? captureStrings.finishEarly : strings.skip}
        isDisabled={!itemKind}
        onPress={() => pressInput({ type: 'skip' })}
      />
    </View>
  );
});
