import type { GridAxis } from '@plotside/core';
import { useMutation } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Route from 'lucide-react-native/icons/route';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { scoringStrings } from '../../constants/strings/scoring';
import { useHeatMapSwitch } from '../../hooks/useHeatMap';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useScoringService } from '../../hooks/useScoring';
import { useVisitTraits } from '../../hooks/useVisitTraits';
import {
  startSetupAt,
  toggleSetupOrder,
  type ScoringSetup,
} from '../../services/scoring/scoring-setup';
import { resolveItemChoices } from '../../services/scoring/visit-items';
import { RoundGate } from '../progress/RoundGate';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { SegmentedChoice } from '../ui/SegmentedChoice';
import { PanelButton } from './PanelButton';
import { PanelSurface } from './PanelSurface';
import { VisitButton } from './VisitButton';
import { VisitSheet } from './VisitSheet';

const strings = scoringStrings.setup;
const MODE_OPTIONS = (['range', 'row', 'position'] as const).map((value) => ({
  value,
  label: strings.modes[value],
}));

interface SetupProps {
  setup: ScoringSetup;
  onChange(setup: ScoringSetup): void;
}

function OrderControls({ setup, onChange }: SetupProps): ReactElement {
  const { plots } = useOpenTrial();
  const { plan } = setup;
  const { isSkippingRecorded, order } = plan;
  return (
    <View className="flex-row gap-1.5">
      <PanelButton
        icon={order.isSerpentine ? Route : ChevronsRight}
        label={order.isSerpentine ? strings.serpentine : strings.oneWay}
        onPress={() => onChange(toggleSetupOrder(plots, setup, 'isSerpentine'))}
      />
      <PanelButton
        icon={ArrowLeftRight}
        label={strings.reverse}
        onPress={() => onChange(toggleSetupOrder(plots, setup, 'isFirstPassReversed'))}
      />
      <PanelButton
        icon={ArrowUpDown}
        label={strings.otherSide}
        onPress={() => onChange(toggleSetupOrder(plots, setup, 'isPassOrderReversed'))}
      />
      <PanelButton
        icon={isSkippingRecorded ? SquareCheck : Square}
        label={strings.skipRecorded}
        isChecked={isSkippingRecorded}
        onPress={() =>
          onChange({ ...setup, plan: { ...plan, isSkippingRecorded: !isSkippingRecorded } })
        }
      />
    </View>
  );
}

/** Chooses what to record and in which order, under the map on which that order is drawn. */
export function SetupPanel({
  setup,
  onChange,
  onClose,
}: SetupProps & { onClose(): void }): ReactElement {
  const scoring = useScoringService();
  const { plots, traits } = useOpenTrial();
  const [, setIsHeatMapShown] = useHeatMapSwitch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { plan, firstPlot } = setup;
  const choices = resolveItemChoices(traits, plan.itemKeys);
  const visitTraits = useVisitTraits(choices);
  const start = useMutation({
    mutationFn: async () => {
      setIsHeatMapShown(false);
      await scoring.startScoring(setup);
      scoring.guardKeys();
      onClose();
    },
  });

  function selectMode(mode: GridAxis | 'position'): void {
    const nextPlan = { ...plan, isFollowingPosition: mode === 'position' };
    const isSameOrder = mode === 'position' || mode === plan.order.axis;
    onChange(
      isSameOrder ? { ...setup, plan: nextPlan } : startSetupAt(plots, nextPlan, firstPlot, mode),
    );
  }

  const isFirstPlotKnown = !plan.isFollowingPosition && !plan.isSkippingRecorded;
  return (
    <PanelSurface label={strings.title} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <VisitButton
          title={choices.map(scoringStrings.getItemName).join(', ')}
          description={scoringStrings.options.title}
          onPress={() => setIsSheetOpen(true)}
        />
        <RoundButton icon={X} label={commonStrings.cancel} onPress={onClose} />
      </View>
      <SegmentedChoice
        label={strings.nextPlot}
        options={MODE_OPTIONS}
        value={plan.isFollowingPosition ? 'position' : plan.order.axis}
        onChange={selectMode}
      />
      {!plan.isFollowingPosition && <OrderControls setup={setup} onChange={onChange} />}
      <AppText size="footnote" tone="secondary" className="py-1 text-center">
        {plan.isFollowingPosition ? strings.positionHint : strings.orderHint}
      </AppText>
      {start.isError && <Notice tone="danger" message={commonStrings.readFailedTitle} />}
      <RoundGate traits={visitTraits}>
        <ActionButton
          label={isFirstPlotKnown ? strings.formatStartAt(firstPlot.label) : strings.start}
          busyLabel={start.isPending && commonStrings.loading}
          onPress={start.mutate}
        />
      </RoundGate>
      {isSheetOpen && (
        <VisitSheet
          initialItemKeys={plan.itemKeys}
          onClose={(itemKeys) => {
            setIsSheetOpen(false);
            onChange({ ...setup, plan: { ...plan, itemKeys } });
          }}
        />
      )}
    </PanelSurface>
  );
}
