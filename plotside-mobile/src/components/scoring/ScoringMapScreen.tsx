import Play from 'lucide-react-native/icons/play';
import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useStore } from 'zustand';
import { scoringStrings } from '../../constants/strings/scoring';
import { useHeatMap } from '../../hooks/useHeatMap';
import { useNextPlot } from '../../hooks/useNextPlot';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { ScoringServiceProvider } from '../../hooks/useScoring';
import { useScoringSetup } from '../../hooks/useScoringSetup';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTarget } from '../../hooks/useTarget';
import { useTrialScoring } from '../../hooks/useTrialScoring';
import { TrialMapScreen } from '../map/TrialMapScreen';
import { HeatLegend } from '../progress/HeatLegend';
import { RoundGate } from '../progress/RoundGate';
import { ActionButton } from '../ui/ActionButton';
import { NextPlotOffer } from './NextPlotOffer';
import { ScoringPanel } from './ScoringPanel';
import { SetupPanel } from './SetupPanel';

/** The Trial map with scoring, rounds and the heat map in its slots. */
export function ScoringMapScreen(): ReactElement {
  const scoring = useTrialScoring();
  const run = useStore(scoring.store, (state) => state.run);
  const { setup, focus, routePlots, openSetup, changeSetup, closeSetup } = useScoringSetup();
  const { plots } = useOpenTrial();
  const { trait } = useStickyTrait();
  const isGathering = useTarget((state) => state.gatheredPlots.length > 0);
  const heatMap = useHeatMap();
  const nextPlot = useNextPlot();
  const hasHeatMap = heatMap !== null;

  // The neighbours' values would bias a score, so the heat map and the panel exclude each other.
  useEffect(() => {
    if (hasHeatMap) void scoring.stopScoring();
  }, [hasHeatMap, scoring]);

  const panel = run ? (
    <ScoringPanel run={run} />
  ) : (
    setup && <SetupPanel setup={setup} onChange={changeSetup} onClose={closeSetup} />
  );

  return (
    <ScoringServiceProvider value={scoring}>
      <KeyboardAvoidingView behavior="padding" enabled={run !== null} style={{ flex: 1 }}>
        <TrialMapScreen
          panel={panel}
          focus={focus}
          route={routePlots}
          getPlotFill={panel ? undefined : heatMap?.getPlotFill}
          cardOffer={
            <>
              {heatMap && <HeatLegend trait={heatMap.trait} scale={heatMap.scale} />}
              {trait && <RoundGate traits={[trait]} />}
              {nextPlot && <NextPlotOffer plot={nextPlot} />}
            </>
          }
          primaryAction={
            plots.length > 0 &&
            !isGathering && (
              <ActionButton
                isCompact
                icon={Play}
                label={scoringStrings.startScoring}
                onPress={openSetup}
              />
            )
          }
        />
      </KeyboardAvoidingView>
    </ScoringServiceProvider>
  );
}
