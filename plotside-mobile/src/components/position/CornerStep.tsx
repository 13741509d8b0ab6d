import {
  addCornerMeasurement,
  computeMinCornerSeparationM,
  findMeasurementProblem,
  measureCorner,
  type PlotCorner,
  type PositionCheck,
} from '@plotside/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { positionCheckStrings as strings } from '../../constants/strings/position';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { usePositionServices } from '../../hooks/useServices';
import { PositionCheckPanel } from './PositionCheckPanel';

interface CornerStepProps {
  check: PositionCheck;
  corner: PlotCorner | null;
  onMeasure(nextCheck: PositionCheck): void;
}

/** Compares `corner` with the receiver's raw fix, so an applied offset does not affect the check. */
export function CornerStep({ check, corner, onMeasure }: CornerStepProps): ReactElement {
  const { bbox } = useOpenTrial().trial;
  const fix = useStore(usePositionServices().receiver.store, (state) => state.fix);
  const measurement =
    corner && fix?.source === 'external' && !fix.isStale ? measureCorner(corner, fix) : null;
  const missingInput = corner ? 'no-fix' : 'no-corner';
  const problem = measurement ? findMeasurementProblem(check, measurement, bbox) : missingInput;
  const isSecond = check.status === 'awaiting-second';
  const instruction = isSecond
    ? strings.formatSecondInstruction(check.first.offset, computeMinCornerSeparationM(bbox))
    : strings.firstInstruction;

  return (
    <PositionCheckPanel
      title={isSecond ? strings.secondCorner : strings.firstCorner}
      message={
        measurement && problem !== 'too-close'
          ? strings.formatCornerOffset(measurement.corner.plot.label, measurement.offset)
          : instruction
      }
      action={{
        label: strings.measureCorner,
        disabledReason: problem ? strings.measurementProblems[problem] : false,
        onPress: () => measurement && onMeasure(addCornerMeasurement(check, measurement, bbox)),
      }}
    />
  );
}
