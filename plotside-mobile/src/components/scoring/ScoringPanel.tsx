import { findVisitItem } from '@plotside/core';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { scoringStrings } from '../../constants/strings/scoring';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringService } from '../../hooks/useScoring';
import { useVisitTraits } from '../../hooks/useVisitTraits';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { WrongPlotNotice } from '../position/WrongPlotNotice';
import { RoundGate } from '../progress/RoundGate';
import { EndView, FailureView } from './InterruptionViews';
import { PanelHeader } from './PanelHeader';
import { PanelSheet, type PanelSheetName } from './PanelSheet';
import { PanelSurface } from './PanelSurface';
import { StatusLine } from './StatusLine';
import { StepActions } from './StepActions';
import { StepInput } from './StepInput';
import { StepSummary } from './StepSummary';
import { TurnAnswers } from './TurnAnswers';

/** The open bottom card: which plot, which trait, whether the last value is saved, and the keys. */
export const ScoringPanel = memo(function ScoringPanel({ run }: { run: ActiveRun }): ReactElement {
  const { runner, guardKeys, stopScoring } = useScoringService();
  const { getPlot } = useOpenTrial();
  const step = useRunnerState(({ session }) => session.step);
  const isTurnPending = useRunnerState(({ session }) => session.isTurnPending);
  const failure = useRunnerState((state) => state.failure);
  const [sheetName, setSheetName] = useState<PanelSheetName | null>(null);
  const plot = (step && getPlot(step.plotId)) ?? null;
  const item = findVisitItem(run.items, step) ?? run.items[0]!;
  const traits = useVisitTraits(run.items);

  const showSheet = useCallback(
    (name: PanelSheetName | null) => {
      guardKeys();
      setSheetName(name);
    },
    [guardKeys],
  );

  function handleRoundAnswer(isNewRound: boolean): void {
    guardKeys();
    if (isNewRound) runner.dispatchEvent({ type: 'restart-visit' });
  }

  function renderBody(): ReactElement {
    if (failure) return <FailureView failure={failure} />;
    const isFinished = !step && !run.plan.isFollowingPosition;
    return (
      <>
        {isTurnPending ? (
          <TurnAnswers run={run} onShowSheet={showSheet} />
        ) : (
          !isFinished && <StepSummary item={item} plot={plot} onShowSheet={showSheet} />
        )}
        <StatusLine run={run} />
        {isFinished ? (
          <EndView run={run} onShowSheet={showSheet} />
        ) : (
          <StepInput item={item} isKeyboardEnabled={sheetName === null} />
        )}
        <StepActions run={run} onShowSheet={showSheet} />
      </>
    );
  }

  return (
    <PanelSurface label={scoringStrings.panel.name} onClose={stopScoring}>
      <PanelHeader run={run} item={item} plot={plot} isKeyboardEnabled={sheetName === null} />
      {plot && !failure && (
        <WrongPlotNotice
          targetPlot={plot}
          onSwitchPlot={({ id }) => runner.dispatchEvent({ type: 'select-plot', plotId: id })}
        />
      )}
      <RoundGate traits={traits} onAnswer={handleRoundAnswer}>
        {renderBody()}
      </RoundGate>
      {sheetName && <PanelSheet name={sheetName} run={run} onShowSheet={showSheet} />}
    </PanelSurface>
  );
});
