import {
  findPassPlots,
  planShift,
  type Revision,
  type ShiftDirection,
  type ShiftPlan,
} from '@plotside/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { errorStrings } from '../../constants/strings/errors';
import { scoringStrings } from '../../constants/strings/scoring';
import { useScoringService } from '../../hooks/useScoring';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import {
  applyShift,
  loadPassReview,
  selectRun,
  type ReviewedPlot,
  type ShiftRun,
} from '../../services/scoring/pass-review';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { getServiceErrorCode } from '../../services/service-error';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { RowList } from '../ui/RowList';
import { SegmentedChoice } from '../ui/SegmentedChoice';
import { SheetDialog } from '../ui/SheetDialog';
import { ReviewRow } from './ReviewRow';

const strings = scoringStrings.review;
const DIRECTION_OPTIONS = (['forward', 'back'] as const).map((value) => ({
  value,
  label: strings.directions[value],
}));

interface PassReviewSheetProps {
  run: ActiveRun;
  /** A plot of the pass to review. Only its first value counts. */
  plotId: string;
  onClose(): void;
}

/** Lists a pass's values, and shifts a run of them by one plot after showing the result. */
export function PassReviewSheet({
  run,
  plotId: initialPlotId,
  onClose,
}: PassReviewSheetProps): ReactElement {
  const { entries } = useOrganisation();
  const recorderId = useRecorder().id;
  const scoring = useScoringService();
  const [plotId] = useState(initialPlotId);
  const [passCount, setPassCount] = useState(1);
  const [direction, setDirection] = useState<ShiftDirection>('forward');
  const [shiftRun, setShiftRun] = useState<ShiftRun | null>(null);
  const query = useQuery({
    queryKey: ['pass-review', useId(), passCount],
    queryFn: () => loadPassReview(entries, run, { recorderId, plotId, passCount }),
    gcTime: 0,
  });
  const shift = useMutation({
    mutationFn: (shiftPlan: ShiftPlan<Revision>) => applyShift(entries, scoring, run, shiftPlan),
    onSuccess: onClose,
  });
  const plan = query.data && shiftRun && planShift(query.data, { ...shiftRun, direction });
  const { axis } = run.plan.order;
  const passPlots = findPassPlots(run.route, plotId, passCount);

  function includeEarlierPass(): void {
    setShiftRun(null);
    setPassCount(passCount + 1);
  }

  function renderList(plots: ReviewedPlot[]): ReactElement {
    const rows = plots.map((plot, index) => ({
      plot,
      shiftedEntries: plan?.preview[index]?.entries ?? plot.entries,
      isInRun: !!shiftRun && index >= shiftRun.firstIndex && index <= shiftRun.lastIndex,
      onPress: () => setShiftRun(selectRun(plots, shiftRun, index)),
    }));
    return (
      <RowList
        items={rows}
        getKey={({ plot }) => plot.plotId}
        renderRow={(row) => <ReviewRow {...row} />}
        header={
          passPlots[0] !== run.route.plots[0] && (
            <ActionButton
              variant="text"
              isCompact
              label={strings.formatEarlierPass(axis)}
              onPress={includeEarlierPass}
            />
          )
        }
      />
    );
  }

  return (
    <SheetDialog
      title={strings.formatTitle(axis, passPlots.at(-1)?.[axis] ?? 0)}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {shift.error && (
            <Notice
              tone="danger"
              message={errorStrings.reasons[getServiceErrorCode(shift.error)]}
            />
          )}
          {shiftRun ? (
            <ActionButton
              label={strings.formatApply(plan?.moves.length ?? 0, direction)}
              busyLabel={shift.isPending && strings.applying}
              disabledReason={!plan && strings.noPlotBeyond}
              onPress={() => plan && shift.mutate(plan)}
            />
          ) : (
            <ActionButton variant="secondary" label={strings.keepValues} onPress={onClose} />
          )}
        </>
      }
    >
      <View className="gap-2 px-page pb-2">
        <SegmentedChoice
          label={strings.cause}
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={setDirection}
        />
        <AppText size="footnote" tone="secondary">
          {strings.hint}
        </AppText>
      </View>
      <QueryView query={query} skeletonClassName="px-page">
        {renderList}
      </QueryView>
    </SheetDialog>
  );
}
