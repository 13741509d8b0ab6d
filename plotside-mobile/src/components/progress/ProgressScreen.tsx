import {
  computeProgress,
  FINDING_KINDS,
  getRoundStartAt,
  type FindingKind,
  type Trait,
} from '@plotside/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { mapStrings } from '../../constants/strings/map';
import { progressStrings } from '../../constants/strings/progress';
import { useHeatMapSwitch } from '../../hooks/useHeatMap';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRound } from '../../hooks/useRound';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTraitObservations } from '../../hooks/useTraitProgress';
import type { LiveObservations } from '../../services/entries/observation.service';
import { navigateBack } from '../../utils/navigation';
import { StickyTraitSheet } from '../map/StickyTraitSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MessageView } from '../ui/MessageView';
import { ProgressMeter } from '../ui/ProgressMeter';
import { QueryView } from '../ui/QueryView';
import { RowGroup } from '../ui/RowGroup';
import { RowList } from '../ui/RowList';
import { ScreenLayout } from '../ui/ScreenLayout';
import { FindingFilter } from './FindingFilter';
import { FindingRow } from './FindingRow';
import { RoundRow } from './RoundRow';

function ChangeTraitButton(): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ActionButton
        variant="secondary"
        isCompact
        label={progressStrings.changeTrait}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <StickyTraitSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

function ProgressReport({
  trait,
  observations,
}: {
  trait: Trait;
  observations: LiveObservations;
}): ReactElement {
  const { plots } = useOpenTrial();
  const { showPlots } = useMapFocusService();
  const [, setIsHeatMapShown] = useHeatMapSwitch();
  const roundStartAt = getRoundStartAt(useRound(trait).round.startDay);
  const [chosenKind, setChosenKind] = useState<FindingKind>();
  // Colleagues' values count as they arrive.
  useStore(observations.store);
  const { plotCount, completeCount, findings } = computeProgress(
    plots,
    trait,
    observations.byPlot,
    roundStartAt,
  );
  const kinds = FINDING_KINDS.filter((kind) => findings[kind].length > 0);
  const selectedKind = kinds.find((kind) => kind === chosenKind) ?? kinds[0];
  const hasValues = findings.missed.length + findings.unscorable.length < plotCount;

  function showHeatMap(): void {
    setIsHeatMapShown(true);
    showPlots(plots);
    navigateBack();
  }

  const header = (
    <>
      <RowGroup>
        <View className="gap-3 p-card">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <AppText size="display" weight="bold">
                {mapStrings.formatProgress(completeCount, plotCount)}
              </AppText>
              <AppText tone="secondary">{trait.name}</AppText>
            </View>
            <ChangeTraitButton />
          </View>
          <ProgressMeter
            label={progressStrings.recorded}
            fraction={plotCount && completeCount / plotCount}
          />
        </View>
        <RoundRow trait={trait} />
      </RowGroup>
      {selectedKind && (
        <FindingFilter
          findings={findings}
          kinds={kinds}
          selectedKind={selectedKind}
          onSelect={setChosenKind}
        />
      )}
    </>
  );

  return (
    <>
      <RowList
        header={header}
        items={selectedKind ? findings[selectedKind] : []}
        getKey={({ plot }) => plot.id}
        renderRow={(finding) => <FindingRow trait={trait} finding={finding} />}
        empty={
          <MessageView
            icon={CircleCheck}
            tone="success"
            title={progressStrings.completeTitle}
            reason={progressStrings.completeReason}
          />
        }
      />
      <ActionButton
        className="px-page py-3"
        icon={Grid3x3}
        label={progressStrings.heatMap.show}
        disabledReason={!hasValues && progressStrings.heatMap.noValues}
        onPress={showHeatMap}
      />
    </>
  );
}

/** The sticky trait's progress in its round, and the plots to look at again. */
export function ProgressScreen(): ReactElement {
  const { trial } = useOpenTrial();
  const { trait } = useStickyTrait();
  const query = useTraitObservations(trait);
  return (
    <ScreenLayout
      title={progressStrings.title}
      subtitle={trial.name}
      onBack={navigateBack}
      isScrollable={false}
    >
      {trait ? (
        <QueryView query={query} skeletonClassName="px-page">
          {(observations) => <ProgressReport trait={trait} observations={observations} />}
        </QueryView>
      ) : (
        <MessageView
          icon={Ruler}
          title={mapStrings.noTraits}
          reason={progressStrings.noTraitsReason}
        />
      )}
    </ScreenLayout>
  );
}
